import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { StoreProvider } from '../../src/components/shell';
import { ServicesContext } from '../../src/hooks/useServices';

/** Lets queued writes, renders and zero-delay timers finish. */
export function advanceTime(milliseconds = 1) {
    return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the real routes on the services of a test app. A phone always launches at "/". */
export async function renderApp({ services }, initialUrl = '/') {
    const phoneSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
    Dimensions.set({ window: phoneSize, screen: phoneSize });
    const wrapper = ({ children }) => (
        <ServicesContext value={services}>
            <StoreProvider>{children}</StoreProvider>
        </ServicesContext>
    );
    renderRouter('./app', { initialUrl, wrapper });
    await advanceTime();
    await advanceTime();
}

export async function pressElement(element) {
    fireEvent.press(element, { nativeEvent: {} });
    await advanceTime();
}

export async function pressByIds(...testIds) {
    for (const testId of testIds) await pressElement(screen.getByTestId(testId));
}

export function typeText(testId, text) {
    fireEvent.changeText(screen.getByTestId(testId), text);
}

export function expectTexts(textsByTestId) {
    for (const [testId, text] of Object.entries(textsByTestId)) expect(screen.getByTestId(testId)).toHaveTextContent(text);
}
