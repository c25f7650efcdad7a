import { ScrollView, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useVaultDispatch, useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import { importsCancelled } from '../../reducers/importsSlice';
import { dismissImportFailures, getJobName } from '../../reducers/importThunks';

function ImportProgress() {
  const dispatch = useVaultDispatch();
  const { jobs, endedCount, fraction } = useVaultSelector(
    state => state.imports,
  );
  const [job] = jobs;
  if (!job || job.isCancelled) {
    return null;
  }
  const label = t('imports.progress', { name: getJobName(job) });
  const total = endedCount + jobs.length;

  return (
    <View className="mx-4 my-2 flex-row items-center rounded-group border border-border bg-surface pl-4 pr-1.5">
      <View className="flex-1 gap-2 py-3 pr-1">
        <View className="flex-row">
          <Text variant="secondaryStrong" numberOfLines={1} className="shrink">
            {label}
          </Text>
          <Text variant="secondaryStrong" className="shrink-0 grow">
            {`\u00a0· ${Math.round(fraction * 100)}%`}
          </Text>
          {total > 1 && (
            <Text
              variant="secondary"
              color="textSecondary"
              className="shrink-0 pl-2"
            >
              {t('imports.position', { number: endedCount + 1, total })}
            </Text>
          )}
        </View>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <IconButton
        variant="subtle"
        icon="close"
        label={t('imports.cancel')}
        onPress={() => dispatch(importsCancelled())}
      />
    </View>
  );
}

function ImportFailures() {
  const dispatch = useVaultDispatch();
  const failures = useVaultSelector(state => state.imports.failures);
  if (failures.length === 0) {
    return null;
  }
  return (
    <View className="mx-4 my-2 max-h-[40%] rounded-group bg-dangerBackground pb-3">
      <View className="flex-row items-center gap-2 pl-4 pr-1.5 pt-1">
        <Icon name="alert-circle-outline" color="danger" />
        <Text role="alert" variant="rowTitle" color="danger" className="flex-1">
          {t('imports.failedTitle', { count: failures.length })}
        </Text>
        <IconButton
          icon="close"
          label={t('imports.dismiss')}
          onPress={() => dispatch(dismissImportFailures())}
        />
      </View>
      <ScrollView contentContainerClassName="gap-2 px-4">
        {failures.map(({ name, message }, index) => (
          <View key={index} accessible>
            <Text variant="secondaryStrong" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="secondary">{message}</Text>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

/** The running import and the refused files, under any list of files. */
export function ImportPanel() {
  return (
    <>
      <ImportFailures />
      <ImportProgress />
    </>
  );
}
