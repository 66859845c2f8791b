export const SIGN_IN_METHODS = [
  { value: 'local', label: 'Password', description: 'Members sign in with a Nocturn password.' },
  { value: 'both', label: 'Both', description: 'Members use a password or their corporate account.' },
  {
    value: 'corporate',
    label: 'Corporate',
    description: 'Passwords stop working. Save “Both” and test the sign-in first.',
  },
] as const;
