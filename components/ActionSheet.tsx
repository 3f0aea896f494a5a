import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { makeStyles } from '@rneui/themed';
import { useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { AutoFocusContext } from './AutoFocusContext';
import { SheetOverlays } from './OverlayProvider';
import { SheetModal } from './SheetModal';
import { SheetScrollView } from './SheetScrollView';
import { SquareButton } from './SquareButton';
import { MAX_CONTENT_WIDTH, radius, SCREEN_PADDING, spacing } from './theme';

const ANIMATION_CONFIG = { duration: 200 };
const MIN_BACKDROP_HEIGHT = 44;

type ActionSheetProps = PropsWithChildren<{
  isOpen: boolean;
  /** Requests closing; the sheet stays open until `isOpen` is false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
}>;

/**
 * A native Modal hosts the sheet instead of the library's portal. The children therefore keep
 * the caller's React context, and the platform handles the back button and screen-reader focus.
 */
export function ActionSheet({ isOpen, ...sheetProps }: ActionSheetProps) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({ onClose, title, subtitle, children }: Omit<ActionSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const [canAutoFocus, setCanAutoFocus] = useState(Platform.OS !== 'android');

  function handleSheetClosed() {
    onClose();
    // The caller may keep `isOpen` true, for example to ask about unsaved text.
    sheetRef.current?.expand();
  }

  return (
    <SheetModal label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {/* Takes the initial keyboard focus while the sheet's controls are still off screen. */}
          <View tabIndex={-1} style={styles.container} onAccessibilityEscape={onClose}>
            <BottomSheet
              ref={sheetRef}
              enablePanDownToClose
              onChange={() => setCanAutoFocus(true)}
              onClose={handleSheetClosed}
              animationConfigs={ANIMATION_CONFIG}
              topInset={insets.top + MIN_BACKDROP_HEIGHT}
              enableOverDrag={false}
              overDragResistanceFactor={0}
              // The defaults merge the whole sheet into one accessibility element.
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              backdropComponent={SheetBackdrop}
              backgroundComponent={SheetBackground}
              handleComponent={SheetHandle}
              style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
            >
              <SheetScrollView>
                <View style={[styles.content, { paddingBottom: insets.bottom + SCREEN_PADDING }]}>
                  <View style={styles.header}>
                    <View style={styles.fill}>
                      <AppText role="heading" aria-level={2} variant="title">
                        {title}
                      </AppText>
                      {!!subtitle && <AppText variant="caption">{subtitle}</AppText>}
                    </View>
                    <SquareButton
                      variant="plain"
                      icon="close"
                      label={t('common.close')}
                      onPress={onClose}
                      style={styles.closeButton}
                    />
                  </View>
                  <AutoFocusContext value={canAutoFocus}>{children}</AutoFocusContext>
                </View>
              </SheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
        <SheetOverlays />
      </GestureHandlerRootView>
    </SheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      style={[props.style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  container: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', paddingVertical: 10 },
  handle: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.border },
  content: { gap: 10, paddingHorizontal: SCREEN_PADDING },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  closeButton: { alignSelf: 'flex-start', marginRight: -spacing.sm },
}));
