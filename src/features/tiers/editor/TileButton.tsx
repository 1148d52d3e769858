import { LONG_PRESS_MS } from './use-drag-gesture';
import { TierTile } from '../../../components/TierTile';
import { Touchable } from '../../../components/Touchable';
import type { Flavor } from '../../../domain/flavor';
import { TIERS, type Tier } from '../../../domain/tier';
import { END_INDEX, type TierPosition } from '../../../domain/tier-list';

export interface TileActions {
  onPress: (flavor: Flavor) => void;
  onMove: (flavorId: string, position: TierPosition | null) => void;
  /** One for each tier. All tiles share the array, so that it is translated once. */
  accessibilityActions: { name: Tier; label: string }[];
}

interface TileButtonProps {
  flavor: Flavor;
  size: number;
  /** Where the tile is, for screen readers. */
  location: string;
  actions: TileActions;
}

/** A tile that opens "Move to…". Screen readers also get one action for each tier. */
export function TileButton({ flavor, size, location, actions }: TileButtonProps) {
  return (
    <Touchable
      label={[flavor.name, flavor.brandName, location].filter(Boolean).join(', ')}
      onPress={() => actions.onPress(flavor)}
      // A long press belongs to the drag gesture; handling it keeps its release from being a tap.
      onLongPress={() => {}}
      delayLongPress={LONG_PRESS_MS}
      accessibilityActions={actions.accessibilityActions}
      onAccessibilityAction={({ nativeEvent }) => {
        const tier = TIERS.find((name) => name === nativeEvent.actionName);
        if (tier) actions.onMove(flavor.id, { tier, index: END_INDEX });
      }}
    >
      <TierTile flavor={flavor} size={size} />
    </Touchable>
  );
}
