"""Separators, names, follow-up questions, and the replies to questions without an answer."""

TEXTS = {
    "listSeparator": ", ",
    "clauseSeparator": "; ",
    "label.temperature": "Temperature",
    "label.drag": "Wall and inertia",
    "label.liquid": "Liquid",
    "label.residual": "Unexplained",
    "label.ballSize": "Ball size",
    "label.ballDensity": "Density",
    "label.uncertainty": "Uncertainty",
    "label.deviation": "Off the others",
    "label.biasOfRun": "Bias in {code}",
    "label.tracking": "Tracking",
    "label.mistypedDiameter": "Typed diameter",
    "label.mistypedTemperature": "Typed temperature",
    "label.mistypedDensity": "Typed density",
    "name.temperature": "temperature",
    "name.ballDiameter": "ball diameter",
    "name.ballDensity": "ball density",
    "name.cylinderDiameter": "cylinder diameter",
    "name.liquidHeight": "liquid height",
    "name.liquid": "the liquid",
    "name.speed": "speed",
    "name.viscosity": "viscosity",
    "name.reynolds": "Re",
    "liquid.glycerol": "glycerol",
    "liquid.castor": "castor oil",
    "liquid.silicone": "silicone oil",
    "liquid.water": "water",
    "liquid.custom": "this liquid",
    "question.difference": "Why do runs differ?",
    "question.reliability": "Which run is least reliable?",
    "question.stokes": "Is Stokes’ law valid?",
    "question.reference": "Do I match the reference?",
    "question.advice": "What should I change next time?",
    "question.effect": "How does {parameter} affect {quantity}?",
    "question.run.difference": "Why does run {code} differ?",
    "question.run.reliability": "Is run {code} reliable?",
    "question.run.stokes": "Is Stokes’ law valid for run {code}?",
    "question.run.reference": "Does run {code} match the reference?",
    "headline.outOfScope": "I can’t answer that from your runs.",
    "scope": (
        "I can give a run’s result or the mean of several, and explain why runs differ, which run "
        "is least reliable, whether Stokes’ law holds, how a parameter affects the fall, why a "
        "result misses its reference, and what to change next time."
    ),
    "headline.missingRun": "I can’t find a result for that run.",
    "missingRun": (
        "Your archive has no analysed run {codes}. Check the code, and that the run has a result "
        "and has synced."
    ),
    "headline.noRuns": "There are no results to explain yet.",
    "noRuns": "Measure a drop and let it sync, then ask again.",
    "headline.noMatch": "No run matches that.",
    "noMatch": "Ask again without the liquid, date, temperature, size or name.",
    "headline.oneRun": "A comparison needs two runs.",
    "oneRun": (
        "I found only run {run}. Measure another drop, or ask why this one differs from its "
        "reference."
    ),
    "truncated": "This is based on the latest {count} matching runs.",
    "filtered": "This is based on the {count} runs that match your question.",
    "unmatchedQualifier": "No run’s notes or names mention “{word}”, so I ignored that word.",
}
