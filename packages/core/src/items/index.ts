export * from './answers';
export * from './itemFieldSchemas';
export * from './itemResults';
export * from './itemRules';
export * from './itemSchemas';
export * from './ratingPresets';
export { formatLimits, formatReading } from './types/numberItem';
export { formatRating, getMinPassingRating } from './types/ratingItem';
export { encodeSignature, SIGNATURE_SIZE, type SignaturePoint } from './types/signatureItem';
