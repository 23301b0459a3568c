import { useLocalSearchParams } from 'expo-router';
import { pitcherDetailsSchema } from '../../domain/fields';
import { formatLevel, HAND_NAMES, HANDS, LEVELS, SPORT_NAMES, SPORTS, type PitcherDetails } from '../../domain/pitcher';
import { DEFAULT_PITCH_LABELS } from '../../domain/pitchTypes';
import { useForm } from '../../hooks/useForm';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectPitcher } from '../../state/pitchers/pitcherSelectors';
import { addPitcher, updatePitcher } from '../../state/pitchers/pitcherThunks';
import { ChoiceGroup, FormScreen, NotFoundScreen, TextField } from '../common';
import { PitchLabelsField } from './PitchLabelsField';

const NEW_PITCHER: PitcherDetails = {
    name: '',
    throws: 'R',
    sport: 'baseball',
    level: null,
    notes: null,
    pitchLabels: DEFAULT_PITCH_LABELS,
};

const HAND_CHOICES = HANDS.map((hand) => ({ value: hand, text: HAND_NAMES[hand], testID: `throws-${hand}` }));
const SPORT_CHOICES = SPORTS.map((sport) => ({ value: sport, text: SPORT_NAMES[sport], testID: `sport-${sport}` }));
const LEVEL_CHOICES = LEVELS.map((level) => ({ value: level, text: formatLevel(level), testID: `level-${level}` }));

/** Edits the pitcher named by the route, or adds one if the route names none. */
export function PitcherFormScreen() {
    const { id } = useLocalSearchParams<{ id?: string }>();
    const dispatch = useAppDispatch();
    const pitcher = useAppSelector((state) => selectPitcher(state, id));
    const form = useForm(pitcherDetailsSchema, pitcher ?? NEW_PITCHER);
    const { values, errors, setValue } = form;

    if (id !== undefined && !pitcher) return <NotFoundScreen />;
    return (
        <FormScreen
            title={pitcher ? 'Edit pitcher' : 'Add pitcher'}
            form={form}
            onSave={(details) => dispatch(pitcher ? updatePitcher(pitcher.id, details) : addPitcher(details))}
        >
            <TextField
                label="Name"
                value={values.name}
                error={errors.name}
                onChangeText={(name) => setValue('name', name)}
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="done"
                testID="pitcher-name"
            />
            <ChoiceGroup
                label="Throws"
                choices={HAND_CHOICES}
                value={values.throws}
                onChange={(hand) => setValue('throws', hand)}
                fillsRow
            />
            <ChoiceGroup
                label="Sport"
                choices={SPORT_CHOICES}
                value={values.sport}
                onChange={(sport) => setValue('sport', sport)}
                fillsRow
            />
            <ChoiceGroup
                label="Age level (optional)"
                hint="Sets pitch limits and rest days."
                choices={LEVEL_CHOICES}
                value={values.level}
                onChange={(level) => setValue('level', level === values.level ? null : level)}
            />
            <TextField
                label="Notes (optional)"
                value={values.notes}
                error={errors.notes}
                onChangeText={(notes) => setValue('notes', notes)}
                multiline
                testID="pitcher-notes"
            />
            <PitchLabelsField value={values.pitchLabels} onChange={(labels) => setValue('pitchLabels', labels)} />
        </FormScreen>
    );
}
