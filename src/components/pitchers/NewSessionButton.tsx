import { router } from 'expo-router';
import type { Pitcher } from '../../domain/pitcher';
import { ActionButton, Footer } from '../common';

interface NewSessionButtonProps {
    pitcher: Pitcher;
}

export function NewSessionButton({ pitcher }: NewSessionButtonProps) {
    return (
        <Footer>
            <ActionButton
                text="New session"
                caption={`for ${pitcher.name}`}
                icon="baseball"
                onPress={() => router.push(`/pitcher/${pitcher.id}/new-session`)}
                testID="new-session"
            />
        </Footer>
    );
}
