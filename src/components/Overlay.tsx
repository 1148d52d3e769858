import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { useServices } from '../store/hooks';

const HOST_NAME = 'overlays';

const OpenIdsContext = createContext<string[]>([]);
const SetOpenIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(() => {});

/** Draws open overlays above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [openIds, setOpenIds] = useState<string[]>([]);
  return (
    <SetOpenIdsContext value={setOpenIds}>
      <OpenIdsContext value={openIds}>
        <PortalProvider shouldAddRootHost={false}>
          <View aria-hidden={openIds.length > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
          <PortalHost name={HOST_NAME} />
        </PortalProvider>
      </OpenIdsContext>
    </SetOpenIdsContext>
  );
}

interface OverlayProps {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A full-screen layer that is open while mounted. Unlike native modals on iOS, overlays stack.
 * `children` render outside the screen's context, and receive new props one frame late, so the
 * state of a text input has to live inside them.
 */
export function Overlay({ onClose, children }: OverlayProps) {
  const { device } = useServices();
  const id = useId();
  const setOpenIds = use(SetOpenIdsContext);
  const isCovered = use(OpenIdsContext).slice(0, -1).includes(id);
  const handleBackButton = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    setOpenIds((ids) => [...ids, id]);
    const unsubscribe = device.subscribeToBackButton(() => handleBackButton());
    return () => {
      unsubscribe();
      setOpenIds((ids) => ids.filter((openId) => openId !== id));
    };
  }, [device, id, setOpenIds]);

  return (
    <Portal hostName={HOST_NAME} name={id}>
      <Animated.View
        key={id}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        exiting={FadeOut.duration(140)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
