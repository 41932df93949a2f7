import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useExportData } from '../../api/accountData';
import ListRow from '../../components/ListRow';
import { useToast } from '../../components/ToastProvider';
import { useTheme } from '../../theme';

export default function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showErrorToast } = useToast();
  const dataExport = useExportData();
  return (
    <ListRow
      icon={Download}
      label={t('settings.export.label')}
      description={t('settings.export.description')}
      hasChevron={false}
      isDisabled={dataExport.isPending}
      trailing={
        dataExport.isPending && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.primaryText}
          />
        )
      }
      onPress={() =>
        dataExport.mutate(undefined, {
          onError: error => showErrorToast(error),
        })
      }
    />
  );
}
