import type { Phone } from './Phone';

/** Removes every encrypted file from the simulated disk, but no record. */
export function removeStoredFiles({ page }: Phone) {
  return page.evaluate(async () => {
    const request = indexedDB.open('keyval-store');
    await new Promise(resolve => (request.onsuccess = resolve));
    const prefix = 'entry:/data/main/files/';
    const transaction = request.result.transaction('keyval', 'readwrite');
    transaction
      .objectStore('keyval')
      .delete(IDBKeyRange.bound(prefix, `${prefix}~`));
    await new Promise(resolve => (transaction.oncomplete = resolve));
  });
}

/**
 * A transfer ends too quickly to capture, so its cipher pauses while `text` is
 * on screen. Returns the function that resumes it.
 */
export async function pauseCipher(phone: Phone, text: string) {
  const resume = await phone.page.evaluateHandle(`(() => {
    const { promise, resolve } = Promise.withResolvers();
    for (const name of ['encrypt', 'decrypt']) {
      const run = crypto.subtle[name].bind(crypto.subtle);
      crypto.subtle[name] = async (...parameters) => {
        await new Promise(requestAnimationFrame);
        if (document.body.innerText.includes(${JSON.stringify(text)})) {
          await promise;
        }
        return run(...parameters);
      };
    }
    return resolve;
  })()`);
  return () => resume.evaluate(resolve => (resolve as () => void)());
}

/** Makes the next chunk fail authentication, as that of a damaged file does. */
export async function failNextDecryption(phone: Phone): Promise<void> {
  await phone.page.evaluate(`(() => {
    const decrypt = crypto.subtle.decrypt.bind(crypto.subtle);
    let callCount = 0;
    crypto.subtle.decrypt = (...parameters) =>
      ++callCount === 1
        ? Promise.reject(new DOMException('', 'OperationError'))
        : decrypt(...parameters);
  })()`);
}
