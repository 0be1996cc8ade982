"""Cuts the report's faces from the Noto fonts in the folder given. See README.md."""

import sys
from pathlib import Path

from fontTools import subset

SOURCES = Path(sys.argv[1])


def characters_of(encoding, first, last):
    """The characters of a national standard, from one two-byte code to another."""
    text = "".join(code.to_bytes(2, "big").decode(encoding, "ignore") for code in range(first, last + 1))
    return {ord(character) for character in text if "\u3400" <= character <= "\u9fff"}


def cut(name, source, ranges, shaped=False, more=()):
    options = subset.Options(hinting=False, notdef_outline=True, name_IDs=[0, 1, 2, 6, 13, 14])
    if not shaped:
        options.layout_features = []
        options.drop_tables += ["GSUB", "GPOS", "GDEF", "BASE", "STAT", "MATH", "vhea", "vmtx"]
    # A ligature or a decomposed letter would be read back from the PDF as other characters.
    elif name.startswith("extended"):
        options.layout_features = ["mark", "mkmk"]
    font = subset.load_font(SOURCES / f"{source}.ttf", options)
    subsetter = subset.Subsetter(options)
    subsetter.populate(unicodes=[*subset.parse_unicodes(ranges), *more])
    subsetter.subset(font)
    subset.save_font(font, Path(__file__).parent / f"{name}.ttf", options)


LATIN = "20-7E,A0-17F,1A0-1A1,1AF-1B0,218-21B,2BB-2BC,1EA0-1EF9,2010-2027,2030-203A,20AC,2122,2212"
EXTENDED = "20-52F,1AB0-1AFF,1D00-218F,2C60-2C7F,A720-A7FF,FB00-FB06,FFFD"
for style, source in {"regular": "Regular", "bold": "Bold", "italic": "Italic", "bold-italic": "BoldItalic"}.items():
    cut(f"latin-{style}", f"NotoSans-{source}", LATIN)
    cut(f"extended-{style}", f"NotoSans-{source}", EXTENDED, shaped=True)

cut("math", "NotoSansMath-Regular", "2190-22FF,27F5-27FF")
cut("symbols", "NotoSansSymbols2-Regular", "2300-23FF,25A0-27BF,2B00-2BFF")
cut("emoji", "NotoEmoji_400Regular", "2190-2BFF,1F000-1FAFF")
cut("hebrew", "NotoSansHebrew-Regular", "20,590-5FF,200C-200D,FB1D-FB4F", shaped=True)
cut("arabic", "NotoSansArabic-Regular", "20,600-6FF,750-77F,200C-200D", shaped=True)
cut("korean", "NotoSansKR_400Regular", "3131-318E,AC00-D7A3")
HAN = (
    characters_of("gb2312", 0xB0A1, 0xF7FE)
    | characters_of("big5", 0xA440, 0xC67E)
    | characters_of("euc_jp", 0xB0A1, 0xF4A6)
)
cut("han", "NotoSansSC_400Regular", "2460-24FF,3000-30FF,FF01-FF9F", more=HAN)
