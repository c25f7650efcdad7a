/** Both of react-native-pdf's native views send this message and no code. */
const PASSWORD_MESSAGE = 'Password required or incorrect password';

export function toPdfFailure(message: string): 'password' | 'unreadable' {
  return message.startsWith(PASSWORD_MESSAGE) ? 'password' : 'unreadable';
}
