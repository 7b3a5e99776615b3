const handlers = new Set();

export const fakePushGateway = {
  register: async () => 'a-device-token',
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  emit: (message) => handlers.forEach((handler) => handler(message)),
};
