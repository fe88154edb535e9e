export const capture = {
  unnamedPhoto: 'Photo',
  skipBack: {
    action: 'Skip the back',
    title: 'Skip the back?',
    message: 'This ID will have its front only. That is all a passport needs.',
    confirm: 'Skip',
  },
};
