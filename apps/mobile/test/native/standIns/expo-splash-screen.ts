export const hide = jest.fn();
