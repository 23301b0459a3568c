import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/theme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

interface FieldProps {
    label: string;
    hint?: string;
    error?: string;
    children: ReactNode;
}

/** A labelled form control, with its error or hint beneath it. */
export function Field({ label, hint, error, children }: FieldProps) {
    return (
        <View style={styles.field}>
            <AppText variant="label">{label}</AppText>
            {children}
            {error !== undefined && <ErrorText text={error} />}
            {hint !== undefined && (
                <AppText variant="caption" isMuted>
                    {hint}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: SPACE.sm },
});
