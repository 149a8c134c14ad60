// Confirms the step that recorded a payment, and offers its receipt.
import {openScreen} from '~routes/navigation';
import {showToast} from '~utils/notices';

export const offerReceipt = (message, {id}) =>
  showToast(message, {
    action: {
      label: 'Email receipt',
      onPress: () => openScreen('Receipt', {id, email: 'yes'}),
    },
  });
