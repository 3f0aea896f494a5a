import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import type { LayoutChangeEvent } from 'react-native';

type Footer = { id: string; topOffset: number };

const FootersContext = createContext<Footer[]>([]);
const SetFootersContext = createContext<Dispatch<SetStateAction<Footer[]>> | null>(null);

/** Tracks the footers of the focused screen, so that a toast sits directly above them. */
export function ToastClearanceProvider({ children }: PropsWithChildren) {
  const [footers, setFooters] = useState<Footer[]>([]);
  return (
    <SetFootersContext value={setFooters}>
      <FootersContext value={footers}>{children}</FootersContext>
    </SetFootersContext>
  );
}

/** Returns the distance from the bottom of the window to the top of the highest footer. */
export function useToastClearance(): number {
  return Math.max(0, ...useContext(FootersContext).map(({ topOffset }) => topOffset));
}

/** Returns the `onLayout` of a footer that sits `bottomMargin` above the bottom of its screen. */
export function useFooterMeasurement(bottomMargin = 0) {
  const setFooters = useContext(SetFootersContext);
  if (!setFooters)
    throw new Error('useFooterMeasurement requires a ToastClearanceProvider ancestor');
  const id = useId();
  const isFocused = useIsFocused();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const [height, setHeight] = useState(0);
  const topOffset = tabBarHeight + bottomMargin + height;

  useEffect(() => {
    if (!isFocused) return;
    setFooters((footers) => [...footers, { id, topOffset }]);
    return () => setFooters((footers) => footers.filter((footer) => footer.id !== id));
  }, [id, isFocused, topOffset, setFooters]);

  return ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height);
}
