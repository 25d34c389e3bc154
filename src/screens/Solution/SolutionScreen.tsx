import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '../../components/RecordLoader';
import type { ScreenProps } from '../../navigation/routes';
import { SolutionEditor } from './SolutionEditor';

export function SolutionScreen({
  route,
}: ScreenProps<'Solution'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordLoader
      recordId={route.params.recordId}
      title={t('review.solution.title')}
    >
      {record => <SolutionEditor record={record} />}
    </RecordLoader>
  );
}
