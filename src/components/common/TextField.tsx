import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { createThemedStyles, RADIUS, SPACE } from '../../styles/theme';
import { Field } from './Field';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'value'> {
    label: string;
    value: string | null;
    hint?: string;
    error?: string;
}

export function TextField({ label, value, hint, error, ...inputProps }: TextFieldProps) {
    const styles = useStyles();
    return (
        <Field label={label} hint={hint} error={error}>
            <TextInput
                mode="outlined"
                accessibilityLabel={label}
                value={value ?? ''}
                error={error !== undefined}
                style={styles.input}
                contentStyle={inputProps.multiline && styles.multiline}
                outlineStyle={styles.outline}
                {...inputProps}
            />
        </Field>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        input: { backgroundColor: colors.surface },
        multiline: { minHeight: 76, paddingTop: SPACE.md, paddingBottom: SPACE.md },
        outline: { borderRadius: RADIUS.panel },
    })
);
