"""Writes assets/fonts from Inter's static TTF files. Requires fontTools.

    python3 scripts/prepare-fonts.py Inter-Regular.ttf Inter-SemiBold.ttf Inter-Bold.ttf

Inter has no sharp or flat sign, and each system's fallback glyph has a different size and
spacing, so this script draws both at the weight of each input font.
"""

import sys
from pathlib import Path

from fontTools.pens.ttGlyphPen import TTGlyphPen
from fontTools.ttLib import TTFont

OUTPUT_DIRECTORY = Path(__file__).parent.parent / "assets" / "fonts"
DIGIT_GLYPHS = "zero one two three four five six seven eight nine".split()
OVERLAP_FLAG = 0x40


def draw_bar(pen, left, right, bottom, height, rise=0):
    pen.moveTo((left, bottom))
    pen.lineTo((left, bottom + height))
    pen.lineTo((right, bottom + height + rise))
    pen.lineTo((right, bottom + rise))
    pen.closePath()


def draw_sharp(pen, stem_width):
    for center, bottom in ((370, -130), (750, -30)):
        draw_bar(pen, center - stem_width / 2, center + stem_width / 2, bottom, 1650)
    bar_height = stem_width * 1.4
    for center in (350, 900):
        draw_bar(pen, 110, 1010, center - bar_height / 2, bar_height, rise=240)
    return 1120


def draw_flat(pen, stem_width):
    left = 150
    stem_right = left + stem_width
    bowl_right = 890 - stem_width * 1.3
    pen.moveTo((left, -50))
    pen.lineTo((left, 1620))
    pen.lineTo((stem_right, 1620))
    pen.lineTo((stem_right, 800))
    pen.qCurveTo((450, 930), (600, 930))
    pen.qCurveTo((730, 930), (890, 760), (890, 630))
    pen.qCurveTo((890, 300), (stem_right - 40, -50))
    pen.closePath()
    counter_top = 930 - stem_width * 1.1
    pen.moveTo((stem_right, stem_width * 1.25))
    pen.qCurveTo((bowl_right, 420), (bowl_right, 610))
    pen.qCurveTo((bowl_right, counter_top), (530, counter_top))
    pen.qCurveTo((420, counter_top), (stem_right, counter_top - 150))
    pen.closePath()
    return 970


def add_glyph(font, character, draw_outline):
    name = f"uni{ord(character):04X}"
    pen = TTGlyphPen(None)
    advance_width = draw_outline(pen, stem_width=40 + font["OS/2"].usWeightClass * 0.19)
    glyph = pen.glyph()
    glyph.flags[0] |= OVERLAP_FLAG
    font["glyf"][name] = glyph
    glyph.recalcBounds(font["glyf"])
    font["hmtx"][name] = (advance_width, glyph.xMin)
    for table in font["cmap"].tables:
        if table.isUnicode():
            table.cmap[ord(character)] = name


def restrict_tabular_feature_to_digits(font):
    """Inter's `tnum` also widens spaces and hyphens, which spoils running text."""
    table = font["GSUB"].table
    for record in table.FeatureList.FeatureRecord:
        if record.FeatureTag != "tnum":
            continue
        for lookup_index in record.Feature.LookupListIndex:
            for subtable in table.LookupList.Lookup[lookup_index].SubTable:
                subtable.mapping = {
                    source: target
                    for source, target in subtable.mapping.items()
                    if source in DIGIT_GLYPHS
                }


for input_path in sys.argv[1:]:
    font = TTFont(input_path, lazy=False, recalcTimestamp=False)
    font.ensureDecompiled()
    add_glyph(font, "♯", draw_sharp)
    add_glyph(font, "♭", draw_flat)
    restrict_tabular_feature_to_digits(font)
    font.save(OUTPUT_DIRECTORY / f"{font['name'].getDebugName(6).lower()}.ttf")
