import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../styles/theme';
import { AppText } from './AppText';

interface ErrorTextProps {
    text: string;
}

export function ErrorText({ text }: ErrorTextProps) {
    const colors = useColors();
    useAnnouncement(text);
    return (
        <AppText variant="smallLabel" role="alert" color={colors.dangerText}>
            {text}
        </AppText>
    );
}
