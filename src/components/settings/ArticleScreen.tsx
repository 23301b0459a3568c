import type { ReactNode } from 'react';
import { navigateBack } from '../../navigation';
import { ActionButton, AppText, Card, Screen, ScrollColumn } from '../common';

interface ArticleScreenProps {
    title: string;
    sections: readonly { heading: string; text: string }[];
    /** Shown above the sections. */
    children: ReactNode;
}

export function ArticleScreen({ title, sections, children }: ArticleScreenProps) {
    return (
        <Screen title={title} isPushed>
            <ScrollColumn>
                {children}
                {sections.map(({ heading, text }) => (
                    <Card key={heading} title={heading}>
                        <AppText>{text}</AppText>
                    </Card>
                ))}
                <ActionButton mode="outlined" text="Done" onPress={navigateBack} />
            </ScrollColumn>
        </Screen>
    );
}
