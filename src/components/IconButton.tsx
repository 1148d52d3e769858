import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { useColors } from '../theme/theme';
import { RADIUS, TOUCH_TARGET, type ColorName } from '../theme/tokens';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: ColorName;
  /** Adds a background, for use over a picture. */
  isRaised?: boolean;
}

export function IconButton({ icon, color, isRaised, style, ...touchableProps }: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, isRaised && { backgroundColor: colors.background }, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
