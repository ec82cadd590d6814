import { defineCallable } from '../core/callable';

export const NO_PUSH_REGISTRATION = { pushToken: null, pushPlatform: null };

/** A token belongs to one account at a time, so a shared phone never shows the previous user's pushes. */
export const registerPushToken = defineCallable(
  'registerPushToken',
  'any-role',
  async (context, { registration }, { userId }) => {
    const { users } = context.collections;
    if (registration === null) {
      await users.doc(userId).update(NO_PUSH_REGISTRATION);
      return null;
    }

    await context.firestore.runTransaction(async (transaction) => {
      const holders = await transaction.get(users.where('pushToken', '==', registration.token));
      for (const holder of holders.docs) {
        if (holder.id !== userId) transaction.update(holder.ref, NO_PUSH_REGISTRATION);
      }
      transaction.update(users.doc(userId), {
        pushToken: registration.token,
        pushPlatform: registration.platform,
      });
    });
    return null;
  },
);
