import { TextField } from '../common';

interface CommentFieldProps {
    value: string | null;
    error: string | undefined;
    onChange: (comment: string) => void;
}

export function CommentField({ value, error, onChange }: CommentFieldProps) {
    return (
        <TextField
            label="Comment (optional)"
            placeholder="Opponent, weather, what to work on"
            value={value}
            error={error}
            onChangeText={onChange}
            multiline
            testID="session-comment"
        />
    );
}
