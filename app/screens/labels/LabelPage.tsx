import { memo, type Ref } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { fontFamilies, qrColors, withAlpha } from '@/components/theme';
import {
  CAPTION_LINE_HEIGHT,
  CAPTION_TOP_MARGIN,
  fitCaption,
  locateLabel,
  type Label,
  type SheetGeometry,
} from '@/domain/layout/labelSheet';

import { CUT_LINE_ALPHA, QUIET_ZONE_MODULE_COUNT } from './buildLabelHtml';

/** No box payload fits a smaller symbol, so a quiet zone sized for this one suffices for all. */
const MIN_MODULE_COUNT = 29;
const QUIET_ZONE_RATIO = QUIET_ZONE_MODULE_COUNT / (MIN_MODULE_COUNT + 2 * QUIET_ZONE_MODULE_COUNT);

type Props = { labels: Label[]; geometry: SheetGeometry; width: number; ref: Ref<View> };

/** One page of labels, scaled to `width`. It is both the preview and the shared image. */
export function LabelPage({ labels, geometry, width, ref }: Props) {
  const scale = width / geometry.pageWidth;
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.page, { width, height: geometry.pageHeight * scale }]}
    >
      {labels.map((label, index) => (
        <LabelCell key={index} {...label} index={index} geometry={geometry} scale={scale} />
      ))}
    </View>
  );
}

type CellProps = Label & { index: number; geometry: SheetGeometry; scale: number };

const LabelCell = memo(function LabelCell({ code, payload, index, geometry, scale }: CellProps) {
  const { x, y, qrY } = locateLabel(index, geometry);
  const caption = fitCaption(code, geometry);
  const fontSize = caption.fontSize * scale;
  const qrSize = geometry.qrSize * scale;
  const quietZone = qrSize * QUIET_ZONE_RATIO;
  const frame = {
    left: x * scale,
    top: y * scale,
    width: geometry.labelWidth * scale,
    height: geometry.labelHeight * scale,
    paddingTop: (qrY - y) * scale,
  };

  return (
    <View style={[styles.label, frame]}>
      <View style={{ padding: quietZone }}>
        <QRCode
          value={payload}
          size={qrSize - 2 * quietZone}
          color={qrColors.foreground}
          backgroundColor={qrColors.background}
        />
      </View>
      <Text
        allowFontScaling={false}
        style={[
          styles.caption,
          {
            fontSize,
            lineHeight: fontSize * CAPTION_LINE_HEIGHT,
            paddingTop: fontSize * CAPTION_TOP_MARGIN,
          },
        ]}
      >
        {caption.lines.join('\n')}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  page: { backgroundColor: qrColors.background },
  label: {
    position: 'absolute',
    alignItems: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderStyle: 'dashed',
    borderColor: withAlpha(qrColors.foreground, CUT_LINE_ALPHA / 2),
  },
  caption: { fontFamily: fontFamilies.bold, color: qrColors.foreground, textAlign: 'center' },
});
