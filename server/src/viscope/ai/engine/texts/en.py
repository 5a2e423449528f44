TEXTS = {
    "separator": "; ",
    "label.temperature": "Temperature",
    "label.drag": "Wall and inertia",
    "label.liquid": "Liquid",
    "label.residual": "Unexplained",
    "label.ballSize": "Ball size",
    "label.ballDensity": "Density",
    "label.uncertainty": "Uncertainty",
    "label.deviation": "Off the others",
    "label.biasOfRun": "Bias in {code}",
    # Missing evidence
    "headline.outOfScope": "That is outside what I can explain.",
    "scope": (
        "I can give a run’s stored result, and tell you why runs differ, how a parameter affects "
        "speed, viscosity or Re, which run is least reliable, whether Stokes’ law holds, why a run "
        "differs from its reference, and what to change next time."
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
    "truncated": "I looked at the latest {count} matching runs.",
    "filtered": "I looked at the {count} runs that match your question.",
    # Stored results
    "result.headline.viscosity": "The viscosity was {value}.",
    "result.headline.speed": "The terminal speed was {value}.",
    "result.headline.reynolds": "The Reynolds number was {value}.",
    "result.headline.several": "The stored results.",
    "result.withUncertainty": (
        "Run {run} gave {value} ±\u00a0{half_width} at {temperature} with the {diameter} ball."
    ),
    "result.withoutUncertainty": (
        "Run {run} gave {value} at {temperature} with the {diameter} ball."
    ),
    "result.flow": "The ball fell at {speed}, and Re was {reynolds}.",
    "result.truncated": "Only the first {count} are listed.",
    # Differences
    "headline.temperature": "Mostly temperature.",
    "headline.wall": "Mostly the wall effect.",
    "headline.inertia": "Mostly inertia: Re is too high.",
    "headline.liquid": "Mostly the liquid.",
    "headline.ballSize": "Mostly the ball’s size.",
    "headline.ballDensity": "Mostly the ball’s density.",
    "headline.tracking": "Mostly poor tracking.",
    "headline.mistypedDiameter": "Probably a mistyped diameter.",
    "headline.mistypedTemperature": "Probably a mistyped temperature.",
    "headline.mistypedDensity": "Probably a mistyped ball density.",
    "headline.liquidOffTable": "Probably the liquid or its temperature.",
    "headline.unexplained": "A real difference that the records don’t explain.",
    "headline.none": "No real difference.",
    "total.more": "Run {run} gave {size} more than run {base}.",
    "total.less": "Run {run} gave {size} less than run {base}.",
    "total.values": "Run {run} gave {value}, and run {base} gave {base_value}.",
    "temperature.warmer": (
        "Run {run} was {step} warmer, and this liquid thins by about {rate} per degree."
    ),
    "temperature.colder": (
        "Run {run} was {step} colder, and this liquid thins by about {rate} per degree of warming."
    ),
    "temperature.unquantified": (
        "The warmer run is the thinner one, as expected, but this liquid has no temperature data "
        "with which to check the {residual}."
    ),
    "temperature.equivalent": "A temperature error of {step} would be enough.",
    "liquid": "They used different liquids, which accounts for {change}.",
    "withinUncertainty.residual": "What is left is within the uncertainty of ±{tolerance}.",
    "withinUncertainty.total": "That is within the uncertainty of ±{tolerance}.",
    "unexplained": (
        "More than the uncertainty is left after temperature, wall and inertia. Check the "
        "thermometer, the scale marks and bubbles on the ball."
    ),
    "alsoCheck": (
        "Check run {run} too: after all corrections it differs from the others by {residual}."
    ),
    "otherLiquidsLeftOut": "I left out the runs in other liquids.",
    "mistyped.diameter": (
        "Run {run} lists a {typed} ball but fell like one of about {implied}, and the result "
        "grows with the diameter squared."
    ),
    "mistyped.alternatives": (
        "If the diameter is right, check the ball’s material, the liquid and its height."
    ),
    "mistyped.temperature": (
        "Run {run} lists {typed}, but its ball fell as if the liquid were at {implied}."
    ),
    "mistyped.density": "Run {run} lists {typed}, but its ball fell like one of {implied}.",
    "drag.wall": (
        "In run {run} the {diameter} ball spans {ratio} of the cylinder’s width, and the wall "
        "slows it more than the usual correction allows for."
    ),
    "drag.inertia": (
        "Run {run} lists a Reynolds number of {reynolds}, where inertia adds drag that Stokes’ law "
        "counts as viscosity."
    ),
    "drag.bias": "That makes the result {bias} too high; the exact correction gives {corrected}.",
    "drag.alreadyCorrected": "The result shown already has the exact correction for this.",
    "drag.outsideTable": (
        "This is beyond the range of the exact correction, so the result is too high by an "
        "unknown amount."
    ),
    "tracking": "The speed in run {run} is doubtful: {problems}.",
    "tracking.windowNotSteady": "the speed was not steady in the chosen window",
    "tracking.speedDrift": "the speed drifted during the fall",
    "tracking.ballOffAxis": "the ball fell far from the axis",
    "tracking.lostOnce": "the ball was lost once",
    "tracking.lostRepeatedly": "the ball was lost {value} times",
    "tracking.scatter": "the points scatter by {value} around the fit",
    "tracking.manual": "the fall was timed by hand",
    "tracking.fewPoints": "only {value} points were fitted",
    "tracking.looseFit": "the fitted speed is uncertain by {value}",
    "speed.total": "The ball fell at {speed} in run {run} and at {base_speed} in run {base}.",
    "speed.ballSize": (
        "The ball’s size changes the speed by {change}, as speed grows with the diameter squared."
    ),
    "speed.ballDensity": (
        "The density difference between ball and liquid changes the speed by {change}."
    ),
    "speed.wall": "Drag from the wall and inertia changes the speed by {change}.",
    "speed.temperature": (
        "A warmer liquid is thinner, so the temperature changes the speed by {change}."
    ),
    "speed.liquid": "The liquids differ in viscosity, which changes the speed by {change}.",
    # Reliability
    "problem.wall": "The ball is too large for the cylinder.",
    "problem.inertia": "The Reynolds number is too high.",
    "problem.tracking": "Poor tracking.",
    "problem.mistypedDiameter": "Probably a mistyped diameter.",
    "problem.mistypedTemperature": "Probably a mistyped temperature.",
    "problem.mistypedDensity": "Probably a mistyped ball density.",
    "problem.uncertainty": "A wide uncertainty.",
    "problem.unexplained": "An unexplained outlier.",
    "headline.best": "The smallest errors.",
    "headline.sound": "This run looks sound.",
    "headline.allSound": "No run stands out.",
    "reliability.best": "Of {count} runs, run {run} is the most reliable.",
    "reliability.worst": "Of {count} runs, run {run} is the least reliable.",
    "reliability.doubtful": "Treat run {run} with care.",
    "reliability.sound": "Run {run} shows no tracking problem or large bias.",
    "reliability.agrees": "It agrees with the other runs in this liquid.",
    "reliability.noPeers": "There is no other run in this liquid to check it against.",
    "reliability.allSound": (
        "Of {count} runs, none shows a tracking problem, large bias or deviation from the others. "
        "Run {run} ranks last on uncertainty and bias together."
    ),
    "deviation.above": (
        "After all corrections, run {run} is {size} above run {base}, a typical one."
    ),
    "deviation.below": (
        "After all corrections, run {run} is {size} below run {base}, a typical one."
    ),
    "halfWidth": "Its uncertainty is ±{half_width} at 95 % confidence.",
    # Stokes' law
    "stokes.holds": "Yes, Stokes’ law holds.",
    "stokes.roughly": "Only roughly: within the limits, but with a clear bias.",
    "stokes.all.wall": "No: the ball is too large for the cylinder.",
    "stokes.all.inertia": "No: the Reynolds number is too high.",
    "stokes.some.wall": "Not in every run: a ball is too large for the cylinder.",
    "stokes.some.inertia": "Not in every run: a Reynolds number is too high.",
    "stokes.count": (
        "Runs with Re below 1 and a ball under a fifth of the cylinder: {valid_count} of {count}."
    ),
    "stokes.withinLimits": (
        "The Reynolds number is at most {reynolds} (the limit is 1), and the ball spans at most "
        "{ratio} of the cylinder’s width (the limit is 20 %)."
    ),
    "stokes.runWithinLimits": (
        "The Reynolds number is {reynolds} (the limit is 1), and the ball spans {ratio} of the "
        "cylinder’s width (the limit is 20 %)."
    ),
    "stokes.remainingBias": (
        "The usual wall correction leaves a bias of {bias} in run {run}, which the exact "
        "correction removes."
    ),
    # References
    "headline.noReference": "There is no reference to compare with.",
    "headline.agrees": "It agrees with the reference.",
    "reference.missing": (
        "The liquid of run {run} has no known viscosity. Open the run and import a reference file."
    ),
    "reference.attached": "Run {run} gave {value} against its reference’s {reference} ({change}).",
    "reference.liquidData": (
        "Run {run} gave {value}, and the liquid’s data give {reference} at {temperature} "
        "({change})."
    ),
    "reference.temperature": (
        "The reference fits the liquid at {nominal}, but the run was at {actual}."
    ),
    "reference.thinner": (
        "After the exact correction {residual} is left. The liquid may be warmer than recorded, or "
        "diluted, as glycerol is by water from the air."
    ),
    "reference.thicker": (
        "After the exact correction {residual} is left. The liquid may be colder than recorded or "
        "of another grade, or a bubble slowed the ball."
    ),
    "reference.extrapolated": (
        "Outside 10 to 40 °C the liquid’s data are extrapolated, and can be tens of percent off."
    ),
    "reference.checkDiameter": "Check the ball’s diameter too.",
    "reference.speed": "Its speed differs from the reference’s by {change}.",
    "reference.farthest": "Of {count} runs, this one is the farthest off.",
    # Effects
    "effect.temperature.speed": "Warmer liquid, faster fall.",
    "effect.temperature.viscosity": "Warmer liquid, lower viscosity.",
    "effect.temperature.reynolds": "Warmer liquid, much higher Re.",
    "effect.ballDiameter.speed": "Larger ball, faster fall.",
    "effect.ballDiameter.viscosity": "The viscosity is the same, but a large ball reads high.",
    "effect.ballDiameter.reynolds": "Larger ball, much higher Re.",
    "effect.ballDensity.speed": "Denser ball, faster fall.",
    "effect.ballDensity.viscosity": "The viscosity is the same, unless the ball gets too fast.",
    "effect.ballDensity.reynolds": "Denser ball, higher Re.",
    "effect.cylinderDiameter.speed": "Narrower cylinder, slower fall.",
    "effect.cylinderDiameter.viscosity": (
        "The viscosity is the same, but a narrow cylinder reads high."
    ),
    "effect.cylinderDiameter.reynolds": "Narrower cylinder, lower Re.",
    "effect.liquidHeight.speed": "The height doesn’t change the terminal speed.",
    "effect.liquidHeight.viscosity": "The height doesn’t change the viscosity.",
    "effect.liquidHeight.reynolds": "The height doesn’t change Re.",
    "effect.liquid.speed": "Thicker liquid, slower fall.",
    "effect.liquid.viscosity": "Each liquid has its own viscosity.",
    "effect.liquid.reynolds": "Thicker liquid, much lower Re.",
    "law.temperature": (
        "Viscosity falls roughly exponentially as a liquid warms. Speed is inversely proportional "
        "to the viscosity, and Re to the viscosity squared."
    ),
    "law.ballDiameter": (
        "Speed grows with the diameter squared and Re with the diameter cubed, less so near a wall "
        "or at high Re. The usual wall correction falls short for large balls."
    ),
    "law.ballDensity": (
        "Speed and Re are proportional to the ball’s density minus the liquid’s. As Re approaches "
        "1, inertia makes the result too high."
    ),
    "law.cylinderDiameter": (
        "The wall adds drag that grows with the ball’s share of the cylinder. The usual "
        "correction falls short above about a tenth."
    ),
    "law.liquidHeight": (
        "A taller column only gives a longer steady stretch to measure. The height sets the "
        "video’s scale, so an error in it passes straight into the result."
    ),
    "law.liquid": (
        "Speed is inversely proportional to the viscosity, and Re to the viscosity squared."
    ),
    "name.temperature": "temperature",
    "name.ballDiameter": "ball diameter",
    "name.ballDensity": "ball density",
    "name.cylinderDiameter": "cylinder diameter",
    "name.liquidHeight": "liquid height",
    "name.liquid": "liquid",
    "name.speed": "the speed",
    "name.viscosity": "the result",
    "name.reynolds": "Re",
    "trend": (
        "In your {count} comparable runs, {quantity} went from {first_result} at {first_value} "
        "(run {first}) to {last_result} at {last_value} (run {last})."
    ),
    "trend.perDegree": "That is {rate} per degree.",
    "trend.power": "That is a power law with exponent {exponent}.",
    "trend.corrected": "After all corrections the change is {change}.",
    "trend.missing": (
        "Your archive can’t show this yet: it needs two runs that differ only in {parameter}."
    ),
    # Advice
    "action.temperature": "Keep the temperature steady.",
    "action.wall": "Use a smaller ball or a wider cylinder.",
    "action.inertia": "Lower Re with a smaller or lighter ball.",
    "action.tracking": "Improve the tracking.",
    "action.mistypedDiameter": "Measure the ball’s diameter again.",
    "action.mistypedTemperature": "Read the temperature again.",
    "action.mistypedDensity": "Check the ball’s density.",
    "action.liquidOffTable": "Check the liquid and its temperature.",
    "action.unexplained": "Repeat the run that stands out.",
    "action.none": "Your method looks sound; only the uncertainty is left.",
    "advice.temperatureSpread": (
        "Run {run} was {step} warmer than run {base}, which alone lowers the viscosity by {size}. "
        "Unless you varied it on purpose, let the liquid settle and read its temperature at every "
        "drop."
    ),
    "advice.tracking": (
        "Use even light, a plain background and a drop guide, and hold the phone still."
    ),
    "advice.budget": (
        "To shrink the largest term in the standard uncertainty of run {run} ({size}), {action}."
    ),
    "advice.noBudget": "Open run {run} to compute its uncertainty budget.",
    "advice.repeat": "Drop at least three balls, so that the scatter can be checked.",
    "source.ballDiameter": "Ball diameter",
    "source.cylinderDiameter": "Cylinder diameter",
    "source.ballDensity": "Ball density",
    "source.liquidDensity": "Liquid density",
    "source.velocityFit": "Speed fit",
    "source.velocityScale": "Video scale",
    "source.axisOffset": "Offset from axis",
    "remedy.ballDiameter": "measure the ball with a micrometer in several directions",
    "remedy.cylinderDiameter": "measure the cylinder with callipers",
    "remedy.ballDensity": "weigh a batch of balls to get their density",
    "remedy.liquidDensity": "measure the liquid’s density with a hydrometer",
    "remedy.velocityFit": "track a longer stretch of the fall",
    "remedy.velocityScale": (
        "fill the screen with the column and set the scale marks with the loupe"
    ),
    "remedy.axisOffset": "use a drop guide or a second phone",
}
