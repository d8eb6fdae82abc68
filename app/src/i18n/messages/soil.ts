import type { MessageTree } from '@farm/core/text/message-tree';

export const soilMessages = {
  notAvailable: { en: 'Not available', tr: 'Veri yok' },
  providerFailed: {
    en: 'The soil service is not answering.',
    tr: 'Toprak bilgisi şu anda alınamıyor.',
  },
  source: {
    en: 'Soil values are estimates for the top 30 cm from ISRIC SoilGrids (CC BY 4.0). They do not replace a soil test.',
    tr: 'Toprak değerleri, üst 30 cm için ISRIC SoilGrids (CC BY 4.0) tahminidir. Toprak analizinin yerini tutmaz.',
  },
  texture: {
    title: { en: 'Soil texture', tr: 'Toprak bünyesi' },
    groups: {
      light: { en: 'Light', tr: 'Hafif' },
      medium: { en: 'Medium', tr: 'Orta' },
      heavy: { en: 'Heavy', tr: 'Ağır' },
    },
    explanations: {
      light: {
        en: 'Light soil. It is easy to work but dries out quickly.',
        tr: 'Hafif toprak. Kolay işlenir ama çabuk kurur.',
      },
      medium: {
        en: 'Medium soil. It holds water well and lets the excess drain.',
        tr: 'Orta bünyeli toprak. Suyu iyi tutar, fazlasını süzer.',
      },
      heavy: {
        en: 'Heavy soil. It holds a lot of water and drains slowly.',
        tr: 'Ağır toprak. Çok su tutar, geç tava gelir.',
      },
      unknown: {
        en: 'Texture decides how much water the soil holds.',
        tr: 'Bünye, toprağın ne kadar su tutacağını belirler.',
      },
    },
  },
  textures: {
    sand: { en: 'Sand', tr: 'Kumlu' },
    'loamy sand': { en: 'Loamy sand', tr: 'Tınlı kum' },
    'sandy loam': { en: 'Sandy loam', tr: 'Kumlu tın' },
    loam: { en: 'Loam', tr: 'Tınlı' },
    'silt loam': { en: 'Silt loam', tr: 'Siltli tın' },
    silt: { en: 'Silt', tr: 'Siltli' },
    'sandy clay loam': { en: 'Sandy clay loam', tr: 'Kumlu killi tın' },
    'clay loam': { en: 'Clay loam', tr: 'Killi tın' },
    'silty clay loam': { en: 'Silty clay loam', tr: 'Siltli killi tın' },
    'sandy clay': { en: 'Sandy clay', tr: 'Kumlu kil' },
    'silty clay': { en: 'Silty clay', tr: 'Siltli kil' },
    clay: { en: 'Clay', tr: 'Killi' },
  },
  ph: {
    title: { en: 'Soil pH', tr: 'Toprak pH değeri' },
    classes: {
      acidic: { en: 'Acidic', tr: 'Asitli' },
      neutral: { en: 'Neutral', tr: 'Nötr' },
      alkaline: { en: 'Alkaline', tr: 'Alkali' },
    },
    explanations: {
      acidic: {
        en: 'Acidic soil. A soil test tells whether your crop needs lime.',
        tr: 'Asitli toprak. Kireç gerekip gerekmediğini toprak analizi gösterir.',
      },
      neutral: {
        en: 'Neutral soil. Most crops take up nutrients easily in it.',
        tr: 'Nötr toprak. Çoğu ürün besinini kolayca alır.',
      },
      alkaline: {
        en: 'Alkaline soil. Iron, zinc and phosphorus are harder for the crop to take up.',
        tr: 'Alkali toprak. Bitki demiri, çinkoyu ve fosforu daha zor alır.',
      },
      unknown: {
        en: 'pH decides how easily the crop takes up nutrients.',
        tr: 'pH, bitkinin besinleri ne kadar kolay alacağını belirler.',
      },
    },
  },
} as const satisfies MessageTree;
