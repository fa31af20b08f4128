import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PapersIllustration } from '../../components/PapersIllustration';
import { MAX_FILE_MEGABYTES, MAX_PAGE_COUNT } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { formatCount, joinDetails } from '../../text/formats';

const KIBIBYTE = 1024;

function formatFileSize(byteCount) {
  const kibibytes = Math.ceil(byteCount / KIBIBYTE);
  return kibibytes < KIBIBYTE ? `${kibibytes} KB` : `${(kibibytes / KIBIBYTE).toFixed(1)} MB`;
}

export function FileCard({ file, hasIllustration, onChange }) {
  const icon = hasIllustration ? undefined : 'file-document-outline';
  return (
    <Card>
      {hasIllustration && (
        <View style={styles.illustration}>
          <PapersIllustration />
        </View>
      )}
      {file ? (
        <ListRow
          icon={icon}
          title={file.name}
          description={joinDetails(file.pageCount && formatCount(file.pageCount, 'page'), formatFileSize(file.size))}
          action={onChange && { label: 'Change', accessibilityLabel: 'Change file', onPress: onChange }}
        />
      ) : (
        <ListRow
          icon={icon}
          title="A schedule, one-liner or call sheet"
          description={`PDF, up to ${MAX_FILE_MEGABYTES} MB and ${MAX_PAGE_COUNT} pages`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ illustration: { paddingTop: SPACING.xl, paddingBottom: SPACING.xs } });
