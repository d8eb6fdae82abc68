import type { MessageTree } from '@farm/core/text/message-tree';

export const numberMessages = {
  echo: { en: 'Read as {{value}}', tr: '{{value}} olarak okundu' },
  errors: {
    invalidNumber: {
      en: 'Type a number, such as 1,250.50',
      tr: 'Bir sayı yazın, örneğin 1.250,50',
    },
    ambiguousNumber: {
      en: 'This can be read in two ways. Type it like 1250 or 1250.5',
      tr: 'Bu sayı iki türlü okunabilir. 1250 ya da 1250,5 gibi yazın.',
    },
    negativeAmount: { en: 'The amount cannot be below zero', tr: 'Sıfırdan küçük olamaz' },
    amountTooLarge: { en: 'At most 1,000,000,000', tr: 'En fazla 1.000.000.000 olabilir' },
    fractionOfKurus: {
      en: 'Type at most two digits after the decimal point',
      tr: 'Virgülden sonra en fazla iki basamak yazın',
    },
  },
} as const satisfies MessageTree;
