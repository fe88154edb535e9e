export const subscription = {
  unreachable:
    'The subscription service could not be reached. Check your connection and try again.',
};
