import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View, type HostInstance, type ViewProps } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { useServices } from '../store/hooks';

const HOST_NAME = 'overlays';
/** A screen reader cannot focus a view that is still transparent or off screen. */
const FOCUS_DELAY_MS = 400;

const OpenIdsContext = createContext<string[]>([]);
const SetOpenIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(() => {});
const IsCoveredContext = createContext(false);

interface OverlayProviderProps {
  /** Drawn above the overlays. */
  topLayer: ReactNode;
  children: ReactNode;
}

/** Draws open overlays above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayProvider({ topLayer, children }: OverlayProviderProps) {
  const [openIds, setOpenIds] = useState<string[]>([]);
  return (
    <SetOpenIdsContext value={setOpenIds}>
      <OpenIdsContext value={openIds}>
        <PortalProvider shouldAddRootHost={false}>
          <View aria-hidden={openIds.length > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
          <PortalHost name={HOST_NAME} />
          {topLayer}
        </PortalProvider>
      </OpenIdsContext>
    </SetOpenIdsContext>
  );
}

export function useHasOpenOverlay(): boolean {
  return use(OpenIdsContext).length > 0;
}

interface OverlayProps {
  /** Called for Android's back button, VoiceOver's escape gesture, and when its screen blurs. */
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
  // Undefined for an overlay that belongs to no screen.
  const navigation = use(NavigationContext);
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    setOpenIds((ids) => [...ids, id]);
    const unsubscribe = device.subscribeToBackButton(() => requestClose());
    return () => {
      unsubscribe();
      setOpenIds((ids) => ids.filter((openId) => openId !== id));
    };
  }, [device, id, setOpenIds]);

  // A deep link can open another screen, which the overlay would otherwise cover.
  useEffect(() => navigation?.addListener('blur', () => requestClose()), [navigation]);

  return (
    <Portal hostName={HOST_NAME} name={id}>
      <Animated.View
        key={id}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        exiting={FadeOut.duration(140)}
        style={StyleSheet.absoluteFill}
      >
        <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
      </Animated.View>
    </Portal>
  );
}

/** Takes the screen reader's focus when its overlay opens, and when an overlay above it closes. */
export function OverlayTitle(props: ViewProps) {
  const { device } = useServices();
  const isCovered = use(IsCoveredContext);
  const viewRef = useRef<HostInstance>(null);

  useEffect(() => {
    if (isCovered) return;
    const timer = setTimeout(() => {
      if (viewRef.current) device.moveScreenReaderFocus(viewRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [device, isCovered]);

  return <View {...props} ref={viewRef} accessible />;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
