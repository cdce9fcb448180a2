import {render, screen, userEvent} from '@testing-library/react-native';

import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {renderApp, renderScreen} from '../../dev/testing/renderScreen';
import {App} from './App';
import {ErrorBoundary} from './ErrorBoundary';

describe('App', () => {
  it('explains a failed launch in the language of the device', async () => {
    const platform = await createFakePlatform();
    platform.device.locales = ['pt-BR'];

    render(<App platform={platform} services={Promise.reject(new Error('disk I/O error'))} />);

    expect(await screen.findByText('O app não conseguiu abrir')).toBeOnTheScreen();
  });

  it('restarts the process to retry a failed launch', async () => {
    const platform = await createFakePlatform();
    platform.appLifecycle.onRestart = jest.fn();
    render(<App platform={platform} services={Promise.reject(new Error('disk I/O error'))} />);

    await userEvent.press(await screen.findByRole('button', {name: 'Try again'}));

    expect(platform.appLifecycle.onRestart).toHaveBeenCalled();
  });

  it('shows a notice that was raised before the first render', async () => {
    await renderApp({
      prepare: ({notices}) => notices.showNotice({tone: 'info', title: 'Trip recovered'}),
    });

    expect(await screen.findByText('Trip recovered')).toBeOnTheScreen();
  });
});

describe('ErrorBoundary', () => {
  it('renders its children again on retry', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const Child = jest.fn(() => {
      throw new Error('render failed');
    });
    await renderScreen(
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>,
    );
    Child.mockImplementation(() => null as never);

    await userEvent.press(screen.getByRole('button', {name: 'Try again'}));

    expect(screen.queryByText('This screen stopped working')).toBeNull();
  });
});
