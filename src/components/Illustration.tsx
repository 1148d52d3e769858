import { Image } from 'expo-image';

import backup from '../../assets/illustrations/backup.png';
import bookmark from '../../assets/illustrations/bookmark.png';
import box from '../../assets/illustrations/box.png';
import camera from '../../assets/illustrations/camera.png';
import cards from '../../assets/illustrations/cards.png';
import chart from '../../assets/illustrations/chart.png';
import cloud from '../../assets/illustrations/cloud.png';
import dice from '../../assets/illustrations/dice.png';
import drink from '../../assets/illustrations/drink.png';
import error from '../../assets/illustrations/error.png';
import heart from '../../assets/illustrations/heart.png';
import ice from '../../assets/illustrations/ice.png';
import label from '../../assets/illustrations/label.png';
import link from '../../assets/illustrations/link.png';
import lock from '../../assets/illustrations/lock.png';
import medal from '../../assets/illustrations/medal.png';
import offline from '../../assets/illustrations/offline.png';
import people from '../../assets/illustrations/people.png';
import search from '../../assets/illustrations/search.png';
import sparkles from '../../assets/illustrations/sparkles.png';
import star from '../../assets/illustrations/star.png';
import trophy from '../../assets/illustrations/trophy.png';

const ILLUSTRATIONS = {
  backup,
  bookmark,
  box,
  camera,
  cards,
  chart,
  cloud,
  dice,
  drink,
  error,
  heart,
  ice,
  label,
  link,
  lock,
  medal,
  offline,
  people,
  search,
  sparkles,
  star,
  trophy,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

export function Illustration({ name, size }: { name: IllustrationName; size: number }) {
  return <Image aria-hidden source={ILLUSTRATIONS[name]} style={{ width: size, height: size }} />;
}
