import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { createQueryClient } from './queryClient';

afterEach(() => onlineManager.setOnline(true));

test('does not hold an offline mutation for a later connection', () => {
  const observer = new MutationObserver(createQueryClient(), {
    mutationFn: jest.fn(),
    gcTime: Infinity,
  });
  onlineManager.setOnline(false);

  observer.mutate();

  expect(observer.getCurrentResult()).toMatchObject({ status: 'pending', isPaused: false });
});
