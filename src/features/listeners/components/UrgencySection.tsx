import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Layers from 'lucide-react-native/icons/layers';
import Music from 'lucide-react-native/icons/music-2';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { PressableScale } from '../../../components/PressableScale';
import { SectionHeader } from '../../../components/SectionHeader';
import { Row } from '../../../components/Stack';
import { ToggleSwitch } from '../../../components/ToggleSwitch';
import type { AlertTone } from '../../../services/alerts';
import { TONES } from '../../../services/tones';
import { sizes, spacing } from '../../../theme';
import type { ListenerFieldProps } from '../listenerForm';
import type { Urgency } from '../types';
import { URGENCY_STYLES } from '../urgency';
import { TestButton } from './TestButton';
import { TonePicker } from './TonePicker';
import { UrgencyPicker } from './UrgencyPicker';

interface ToneRowProps {
  urgency: Urgency;
  tone: AlertTone;
  onChange: (tone: AlertTone) => void;
}

function ToneRow({ urgency, tone, onChange }: ToneRowProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Row style={styles.toneRow}>
      <PressableScale
        aria-label={`Tone: ${TONES[tone].label}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.tone}
      >
        <AppIcon icon={Music} />
        <Row gap="sm">
          <AppText>Tone</AppText>
          <AppText variant="labelStrong" color="accentText">
            {TONES[tone].label}
          </AppText>
          <AppIcon icon={ChevronDown} size={sizes.iconSmall} color="accentText" />
        </Row>
      </PressableScale>
      <TestButton urgency={urgency} tone={tone} />
      {isPickerOpen && <TonePicker value={tone} onChange={onChange} onClose={() => setIsPickerOpen(false)} />}
    </Row>
  );
}

function OptionSwitch({
  control,
  name,
  label,
}: ListenerFieldProps & { name: 'notifyOnResolve' | 'bundleStorms'; label: string }) {
  const { value, onChange } = useController({ control, name }).field;
  return <ToggleSwitch label={label} value={value} onChange={onChange} />;
}

export function UrgencySection({ control }: ListenerFieldProps) {
  const { value: urgency, onChange: setUrgency } = useController({ control, name: 'urgency' }).field;
  const { value: tone, onChange: setTone } = useController({ control, name: 'tone' }).field;

  // A tone that the user chose is kept.
  const changeUrgency = (nextUrgency: Urgency) => {
    if (tone === URGENCY_STYLES[urgency].defaultTone) setTone(URGENCY_STYLES[nextUrgency].defaultTone);
    setUrgency(nextUrgency);
  };

  return (
    <>
      <SectionHeader title="Urgency and tone" />
      <ListCard inset="icon">
        <View style={styles.urgency}>
          <UrgencyPicker value={urgency} onChange={changeUrgency} />
        </View>
        <ToneRow urgency={urgency} tone={tone} onChange={setTone} />
        <ListRow
          icon={CircleCheck}
          title="Notify on resolve"
          trailing={<OptionSwitch control={control} name="notifyOnResolve" label="Notify on resolve" />}
        />
        <ListRow
          icon={Layers}
          title="Bundle storms"
          subtitle="After 5 alerts in a minute, one summary a minute"
          trailing={<OptionSwitch control={control} name="bundleStorms" label="Bundle storms" />}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  urgency: { padding: spacing.lg },
  toneRow: { paddingLeft: spacing.xl, paddingRight: spacing.lg, paddingVertical: spacing.xs },
  tone: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg, minHeight: sizes.touchTarget },
});
