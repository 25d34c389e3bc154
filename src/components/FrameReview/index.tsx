import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { DiscardDialog } from '../DiscardDialog';
import { PositionEditor, useDraftEditor } from '../PositionEditor';
import type { EditorAction } from '../PositionEditor/useSubmission';
import type { ReviewedFrame } from './useFrameReview';

export { useFrameReview } from './useFrameReview';

interface FrameReviewProps {
  frame: ReviewedFrame;
  title: string;
  action: EditorAction;
  onClose(): void;
}

/** Recognition Review of a camera frame, shown in place of a live screen. */
export function FrameReview({
  frame,
  title,
  action,
  onClose,
}: FrameReviewProps): ReactElement {
  const navigation = useNavigation();
  const editor = useDraftEditor(() => frame.draft, frame.photo);
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = (): void =>
    editor.isEdited ? setIsConfirming(true) : onClose();
  useAndroidBack(true, requestClose);

  // The iOS back swipe would leave the live screen instead of the review.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <PositionEditor
      editor={editor}
      title={title}
      actions={[action]}
      isShapeFixed
      onBack={requestClose}
    >
      <DiscardDialog
        guard={{
          isConfirming,
          confirmLeave: onClose,
          cancelLeave: () => setIsConfirming(false),
        }}
      />
    </PositionEditor>
  );
}
