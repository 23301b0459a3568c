import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { Form } from '../../hooks/useForm';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { navigateBack } from '../../navigation';
import { SPACE, useColors } from '../../styles/theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Footer } from './Footer';
import { Screen } from './Screen';
import { ScrollColumn } from './ScrollColumn';
import { Touchable } from './Touchable';

interface FormScreenProps<Values, Output> {
    title: string;
    form: Form<Values, Output>;
    /** Resolves to whether the values were stored. If not, the form stays as it is. */
    onSave: (values: Output) => Promise<boolean>;
    /** Leaves the screen once the form is complete. Must keep its identity between renders. */
    onComplete?: () => void;
    children: ReactNode;
}

export function FormScreen<Values, Output>({
    title,
    form,
    onSave,
    onComplete = navigateBack,
    children,
}: FormScreenProps<Values, Output>) {
    const colors = useColors();
    const isKeyboardVisible = useIsKeyboardVisible();
    // Stays set after a successful save, because the screen takes taps while it slides away.
    const isSaving = useRef(false);

    useDiscardConfirmation(form.isDirty && !form.isComplete);
    // An effect, so that the discard confirmation is switched off before the screen is left.
    useEffect(() => {
        if (form.isComplete) onComplete();
    }, [form.isComplete, onComplete]);

    async function saveForm() {
        Keyboard.dismiss();
        const values = form.validate();
        if (!values || isSaving.current) return;
        isSaving.current = true;
        if (await onSave(values)) form.markComplete();
        else isSaving.current = false;
    }

    // The keyboard can cover the footer, so Save is in the header too while it is up.
    const headerSave = isKeyboardVisible && (
        <Touchable onPress={saveForm} style={styles.headerSave} testID="header-save">
            <AppText variant="heading" color={colors.onFill} fitsBox>
                Save
            </AppText>
        </Touchable>
    );

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <Screen title={title} isPushed headerEnd={headerSave}>
                <ScrollColumn>{children}</ScrollColumn>
                <Footer>
                    {Object.keys(form.errors).length > 0 && (
                        <AppText variant="smallLabel" color={colors.dangerText} isCentered>
                            Not saved. Check the fields marked in red.
                        </AppText>
                    )}
                    <ActionButton text="Save" onPress={saveForm} testID="save" />
                </Footer>
            </Screen>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    headerSave: { justifyContent: 'center', paddingHorizontal: SPACE.sm },
});
