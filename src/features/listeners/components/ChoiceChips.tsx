import { StyleSheet } from 'react-native';

import { FieldGroup } from '../../../components/FieldGroup';
import { FilterChip } from '../../../components/FilterChip';
import { Row } from '../../../components/Stack';

interface ChoiceChipsProps {
  label: string;
  choices: number[];
  value: number | undefined;
  formatChoice: (choice: number) => string;
  onChange: (choice: number) => void;
}

export function ChoiceChips({ label, choices, value, formatChoice, onChange }: ChoiceChipsProps) {
  return (
    <FieldGroup label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {choices.map((choice) => (
          <FilterChip
            key={choice}
            role="radio"
            label={formatChoice(choice)}
            isSelected={choice === value}
            onPress={() => onChange(choice)}
            style={styles.chip}
          />
        ))}
      </Row>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, flexBasis: '30%', justifyContent: 'center' },
});
