import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';

interface SizeSuggestionSheetProps {
  detectedSize: number;
  chosenSize: number;
  onKeepChosenSize(): void;
}

/** Opens once when the sizes differ. Dismissing it accepts `detectedSize`. */
export function SizeSuggestionSheet({
  detectedSize,
  chosenSize,
  onKeepChosenSize,
}: SizeSuggestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(detectedSize !== chosenSize);
  const detected = { size: `${detectedSize}×${detectedSize}` };
  const chosen = { size: `${chosenSize}×${chosenSize}` };
  const closeSheet = (): void => setIsVisible(false);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('review.sizeSuggestion.title', detected)}
      subtitle={t('review.sizeSuggestion.message', chosen)}
      onClose={closeSheet}
    >
      <ButtonRow>
        <Button
          variant="outline"
          label={t('review.sizeSuggestion.keep', chosen)}
          onPress={() => {
            closeSheet();
            onKeepChosenSize();
          }}
        />
        <Button
          label={t('review.sizeSuggestion.accept', detected)}
          onPress={closeSheet}
        />
      </ButtonRow>
    </BottomSheet>
  );
}
