import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getRacePlanImageSize, RacePlanImage } from './RacePlanImage';
import { ExportFrame } from '@/components/share/ExportFrame';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Sheet } from '@/components/shared/Sheet';
import { colors, radii, spacing } from '@/constants/theme';
import { useImageShare } from '@/hooks/useImageShare';
import type { Fueling } from '@/services/fueling/readFueling';

/** Leaves room in the sheet for its title and button, so that neither needs scrolling. */
const MAX_PREVIEW_HEIGHT_RATIO = 0.62;

export function ShareRacePlanButton({ fueling }: { fueling: Fueling }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Share} label={t('fueling.plan.share')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('fueling.plan.share')}>
        <SharePreview fueling={fueling} />
      </Sheet>
    </>
  );
}

function SharePreview({ fueling }: { fueling: Fueling }): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { viewRef, shareImage, isSharing } = useImageShare();
  const designSize = getRacePlanImageSize(fueling.fuelPlan);
  const previewWidth = Math.min(
    width - 2 * spacing.xl,
    (height * MAX_PREVIEW_HEIGHT_RATIO * designSize.width) / designSize.height,
  );
  return (
    <>
      <View style={styles.preview}>
        <ExportFrame ref={viewRef} designSize={designSize} previewWidth={previewWidth}>
          {(scale) => <RacePlanImage fueling={fueling} scale={scale} />}
        </ExportFrame>
      </View>
      <Button
        label={t('share.shareImage')}
        icon={Share}
        isLoading={isSharing}
        onPress={shareImage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
});
