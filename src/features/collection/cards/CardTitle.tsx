import { MAX_CAPTION_SCALE } from './card-layout';
import { AppText } from '../../../components/AppText';

/** A generous average for bold system fonts, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.63;

interface CardTitleProps {
  title: string;
  width: number;
  isCompact: boolean;
}

/** Shrinks until the longest word fits `width`, because a wider word would break mid-word. */
export function CardTitle({ title, width, isCompact }: CardTitleProps) {
  const longestWordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const maxFontSize = width / (longestWordLength * CHARACTER_WIDTH);
  const fontSize = Math.min(isCompact ? 12 : 20, maxFontSize);
  return (
    <AppText
      variant="heading"
      isCentered
      maxFontSizeMultiplier={Math.min(maxFontSize / fontSize, MAX_CAPTION_SCALE)}
      style={{ fontSize, lineHeight: isCompact ? 15 : 26 }}
    >
      {title}
    </AppText>
  );
}
