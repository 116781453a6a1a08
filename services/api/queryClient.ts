import { onlineManager, QueryClient } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';

onlineManager.setEventListener((setOnline) => {
  const subscription = addNetworkStateListener(({ isConnected }) => setOnline(!!isConnected));
  return () => subscription.remove();
});

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // The system's "offline" is a hint: a backend on the local network may still answer.
        networkMode: 'always',
        refetchOnReconnect: (query) => query.state.status === 'error',
        refetchOnWindowFocus: false,
        // A failure shows Retry at once, and a throttled server is not asked again unbidden.
        retry: false,
        staleTime: 5 * 60_000,
      },
    },
  });
