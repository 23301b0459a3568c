import { useRef, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import type { Form } from '../../hooks/useForm';
import { navigateBack } from '../../navigation';
import { SIZE, SPACE } from '../../styles/theme';
import { ActionButton } from './ActionButton';
import { Screen } from './Screen';
import { ScrollColumn } from './ScrollColumn';

interface FormScreenProps<Values, Output> {
    title: string;
    form: Form<Values, Output>;
    /** Resolves to whether the values were stored. If not, the form stays as it is. */
    onSave: (values: Output) => Promise<boolean>;
    onSaved?: () => void;
    children: ReactNode;
}

export function FormScreen<Values, Output>({
    title,
    form,
    onSave,
    onSaved = navigateBack,
    children,
}: FormScreenProps<Values, Output>) {
    const scrollRef = useRef<ScrollView>(null);

    async function saveForm() {
        Keyboard.dismiss();
        const values = form.validate();
        if (!values) {
            // Every form starts with its text fields, so this brings the error into view.
            scrollRef.current?.scrollTo({ y: 0, animated: false });
        } else if (await onSave(values)) {
            onSaved();
        }
    }

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <Screen title={title} isPushed>
                <ScrollColumn ref={scrollRef}>{children}</ScrollColumn>
                <View style={styles.footer}>
                    <ActionButton text="Save" onPress={saveForm} testID="save" />
                </View>
            </Screen>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    footer: {
        width: '100%',
        maxWidth: SIZE.maxColumnWidth,
        alignSelf: 'center',
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.md,
    },
});
