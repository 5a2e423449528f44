from viscope.ai.engine.texts.en import dialogue as en_dialogue
from viscope.ai.engine.texts.en import findings as en_findings
from viscope.ai.engine.texts.en import quality as en_quality
from viscope.ai.engine.texts.en import theory as en_theory
from viscope.ai.engine.texts.zh import dialogue as zh_dialogue
from viscope.ai.engine.texts.zh import findings as zh_findings
from viscope.ai.engine.texts.zh import quality as zh_quality
from viscope.ai.engine.texts.zh import theory as zh_theory
from viscope.ai.schemas import Language

TEXTS: dict[Language, dict[str, str]] = {
    "en": en_dialogue.TEXTS | en_findings.TEXTS | en_quality.TEXTS | en_theory.TEXTS,
    "zh": zh_dialogue.TEXTS | zh_findings.TEXTS | zh_quality.TEXTS | zh_theory.TEXTS,
}
