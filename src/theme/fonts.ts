import { StyleSheet } from 'react-native'

// Each weight is its own family: Android does not select a bundled file by fontWeight.
export const FONT_FAMILIES = {
    regular: 'Nunito-Regular',
    semiBold: 'Nunito-SemiBold',
    bold: 'Nunito-Bold',
    extraBold: 'Nunito-ExtraBold',
}

export const TEXT_VARIANTS = StyleSheet.create({
    display: {
        fontFamily: FONT_FAMILIES.extraBold,
        fontSize: 32,
        lineHeight: 40,
    },
    headline: {
        fontFamily: FONT_FAMILIES.extraBold,
        fontSize: 25,
        lineHeight: 34,
    },
    headlineLight: {
        fontFamily: FONT_FAMILIES.regular,
        fontSize: 25,
        lineHeight: 34,
    },
    title: { fontFamily: FONT_FAMILIES.bold, fontSize: 19, lineHeight: 26 },
    heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
    bodyStrong: {
        fontFamily: FONT_FAMILIES.semiBold,
        fontSize: 16,
        lineHeight: 22,
    },
    body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 20 },
    captionStrong: {
        fontFamily: FONT_FAMILIES.bold,
        fontSize: 13,
        lineHeight: 18,
    },
    caption: {
        fontFamily: FONT_FAMILIES.regular,
        fontSize: 13,
        lineHeight: 18,
    },
    small: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
})

export type TextVariant = keyof typeof TEXT_VARIANTS
