import Tag from 'lucide-react-native/icons/tag';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { FormField } from '../../../components/FormField';
import { ListCard } from '../../../components/ListCard';
import { ModalSheet } from '../../../components/ModalSheet';
import { SectionHeader } from '../../../components/SectionHeader';
import { getSeverityAppearance } from '../../../components/severity';
import { SeverityPicker } from '../../../components/SeverityPicker';
import { Column, Row } from '../../../components/Stack';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import { spacing } from '../../../theme';
import { FilterObjectRows } from '../../incidents/components/FilterObjectRows';
import { MAX_TAGS_LENGTH, type ListenerFieldProps } from '../listenerForm';
import { RulePreviewRow } from './RulePreviewRow';
import { SettingRow } from './SettingRow';

const HIGHEST_SEVERITY = 5;

function MinimumSeverityField({ value, onChange }: { value: number; onChange: (severity: number) => void }) {
  const { label, tone } = getSeverityAppearance(value);
  return (
    <Column gap="md" style={styles.severity}>
      <Row wrap style={styles.severityHeading}>
        <AppText>Minimum severity</AppText>
        <AppText variant="labelStrong">
          <AppText variant="labelStrong" tone={tone}>
            {label}
          </AppText>
          {value < HIGHEST_SEVERITY && ' and up'}
        </AppText>
      </Row>
      <SeverityPicker isMinimum label="Minimum severity" value={value} onChange={onChange} />
    </Column>
  );
}

interface TagsSheetProps {
  value: string;
  onChange: (tags: string) => void;
  onClose: () => void;
}

function TagsSheet({ value, onChange, onClose }: TagsSheetProps) {
  const { sheetProps, closeSheet } = useSheetCompletion(onClose);

  return (
    <ModalSheet title="Tags" {...sheetProps} footer={<ActionButton flex={1} label="Done" onPress={closeSheet} />}>
      <FormField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        label="Tags that must all match"
        placeholder="env: prod, service"
        hint="Separate tags with commas. Write a key alone, or key: value. Case doesn’t matter."
        error={value.length > MAX_TAGS_LENGTH ? `Use at most ${MAX_TAGS_LENGTH} characters.` : undefined}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={closeSheet}
      />
    </ModalSheet>
  );
}

export function RuleSection({ control }: ListenerFieldProps) {
  const { value: rule, onChange } = useController({ control, name: 'rule' }).field;
  const tags = rule.tags.trim();
  return (
    <>
      <SectionHeader title="Rule" />
      <ListCard inset="icon">
        <MinimumSeverityField value={rule.minSeverity} onChange={(minSeverity) => onChange({ ...rule, minSeverity })} />
        <FilterObjectRows filter={rule} onChange={onChange} kinds={['sourceIds', 'hostGroups', 'hosts']} />
        <SettingRow
          icon={Tag}
          title="Tags"
          value={tags || 'Any'}
          isSet={tags !== ''}
          renderSheet={(onClose) => (
            <TagsSheet value={rule.tags} onChange={(text) => onChange({ ...rule, tags: text })} onClose={onClose} />
          )}
        />
        <RulePreviewRow rule={rule} />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  severity: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  severityHeading: { justifyContent: 'space-between' },
});
