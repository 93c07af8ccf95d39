import { AppState, type AppStateStatus } from 'react-native';

import { appLifecycle } from './appLifecycle';

function subscribeInState(currentState: AppStateStatus) {
  const remove = jest.fn();
  const addEventListener = jest.mocked(AppState.addEventListener).mockReturnValue({ remove });
  const listener = jest.fn();
  AppState.currentState = currentState;
  const unsubscribe = appLifecycle.subscribe(listener);
  return { listener, remove, unsubscribe, emitState: addEventListener.mock.lastCall![1] };
}

it.each([
  ['active', true],
  ['inactive', true],
  ['unknown', true],
  ['background', false],
] as const)('reports the initial state %s as isForeground %s', (state, expected) => {
  const { listener } = subscribeInState(state);

  expect(listener.mock.calls).toEqual([[expected]]);
});

it('reports one change when iOS passes through inactive to the background', () => {
  const { listener, emitState } = subscribeInState('active');

  emitState('inactive');
  emitState('background');

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('removes its subscription on unsubscribe', () => {
  const { remove, unsubscribe } = subscribeInState('active');

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
