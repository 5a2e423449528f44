"""Words that say what a question is about. Input is in lower case."""

import re
from typing import Literal

from viscope.ai.schemas import Parameter, Quantity

Concept = Literal[
    "exactCorrection", "wallCorrection", "stokes", "reynolds", "speed", "uncertainty", "viscosity"
]


def compile_terms(english: str, chinese: str) -> re.Pattern[str]:
    """English alternatives match whole words; Chinese is written without spaces."""
    return re.compile(rf"\b(?:{english})(?![a-z])|{chinese}", re.ASCII)


# In order of precedence: "cylinder diameter" is not the ball's, nor "ball density" its size.
PARAMETERS: dict[Parameter, re.Pattern[str]] = {
    "temperature": compile_terms(
        r"temp|temperatures?|warm\w*|hot\w*|cold\w*|cool\w*|heat\w*|thermal|degrees?",
        "温度|室温|油温|加热|升温|降温|冷|热|°c",
    ),
    "liquidHeight": compile_terms(
        r"heights?|depth|deep\w*|tall(?:er)?|fill level", "高度|深度|液面"
    ),
    "cylinderDiameter": compile_terms(
        r"cylinders?|tubes?|walls?|containers?|vessel|wider|narrow\w*",
        "量筒|管|内径|容器|(?<!隔)壁",
    ),
    "ballDensity": compile_terms(
        r"densit\w*|dense\w*|heav\w*|light(?:er)?|mass|weight|materials?|"
        r"steel|glass|alumin\w*|nylon|plastic|tungsten",
        "密度|材[料质]|[重轻](?:一?[点些])?的|[更越][重轻]|钢球|玻璃球",
    ),
    "ballDiameter": compile_terms(
        r"diameters?|radius|sizes?|bigg?\w*|large\w*|small\w*|(?<!')d|"
        r"(?:different|another|other) balls?|balls? (?:matter|affect)\w*",
        "直径|半径|大小|尺寸|大球|球.{0,2}[大小]|[大小].{0,3}的小?球",
    ),
    "liquid": compile_terms(
        r"liquids?|fluids?|oils?|viscosity|viscous|thick\w*|thinn\w*|concentration",
        "液体|浓度|[黏粘]度|[更越][黏粘稠稀]",
    ),
}
REQUEST_PREFIX = r"(?:what|which)(?:'?s| is| was| were)?(?: the| my| our| its)?"
REQUEST_SUFFIX = "[是有为]?(?:多[少大高]|几)"
# A request for a parameter's value, as opposed to a mention of it ("with the steel ball").
PARAMETER_REQUESTS: dict[Parameter, re.Pattern[str]] = {
    "temperature": compile_terms(
        rf"{REQUEST_PREFIX} temp(?:eratures?)?|how (?:warm|hot|cold)",
        f"(?:温度|油温){REQUEST_SUFFIX}|多少度",
    ),
    "liquidHeight": compile_terms(
        rf"{REQUEST_PREFIX} (?:liquid |fill )?(?:height|depth)s?|how deep",
        f"[高深]度{REQUEST_SUFFIX}",
    ),
    "cylinderDiameter": compile_terms(
        rf"{REQUEST_PREFIX} (?:cylinder|tube) (?:diameter|size)s?|"
        rf"(?:{REQUEST_PREFIX} (?:diameter|size) (?:of|is|was)|how (?:big|wide) (?:is|was)) "
        r"the (?:cylinder|tube)",
        f"(?:内径|(?:量筒|管)的?直径){REQUEST_SUFFIX}",
    ),
    "ballDensity": compile_terms(
        rf"{REQUEST_PREFIX} (?:ball(?:'s)? density|density (?:of|is|was) the ball)",
        f"球的?密度{REQUEST_SUFFIX}",
    ),
    "ballDiameter": compile_terms(
        rf"{REQUEST_PREFIX} (?:ball(?:'s)? )?(?:diameter|size)s?|how big (?:is|was) the ball",
        f"直径{REQUEST_SUFFIX}|多大的小?球",
    ),
}
OWNER_REQUEST = compile_terms(r"who|(?<!run )whose", "谁")
QUANTITIES: dict[Quantity, re.Pattern[str]] = {
    "reynolds": compile_terms(r"reynold'?s?|(?<!')re(?!-)", "雷诺数?"),
    "speed": compile_terms(
        r"speeds?|velocit\w*|fast\w*|slow\w*|quick\w*|fall(?:ing)? time|v(?!-)", "速度|速率|快|慢"
    ),
    "viscosity": compile_terms(r"viscosit\w*|viscous|eta|results?", "[黏粘]度|[黏粘]滞系数|结果|η"),
}
# In order of precedence: "exact wall correction" is not the usual one.
CONCEPTS: dict[Concept, re.Pattern[str]] = {
    "exactCorrection": compile_terms(
        r"exact (?:wall and inertia )?correction|drag factor", "精确修正|阻力因子"
    ),
    "wallCorrection": compile_terms(
        r"(?:wall|ladenburg'?s?) (?:effect|correction|factor)(?: factor)?",
        "管?壁(?:效应|修正)|拉登堡修正",
    ),
    "stokes": compile_terms(r"stoke'?s?'?s? (?:law|formula|equation)", "斯托克斯(?:定律|公式)"),
    "reynolds": compile_terms(r"reynold'?s?(?: number)?|(?<!')re(?!-)", "雷诺数"),
    "speed": compile_terms(r"terminal (?:speed|velocity)", "(?:收尾|终端|终末)速度"),
    "uncertainty": compile_terms(r"uncertainty", "不确定度"),
    "viscosity": compile_terms(r"(?:dynamic )?viscosity", "[黏粘](?:度|滞系数)"),
}
# What a question calls stored results.
RESULT_WORDS = compile_terms(
    r"runs?|results?|values?|numbers?|data|measurements?|readings?|trials?|drops?|answers?|"
    r"experiments?|got|gave|get|(?:my|our) (?:viscosity|speed|velocity)|mine|ours|"
    r"(?:this|that) one",
    "结果|数据|数值|实验|测[得出量的]|[这那每几两三]次",
)
LAB_WORDS = compile_terms(
    r"runs?|measur\w*|values?|numbers?|data|trials?|drops?|experiments?|readings?|attempts?|"
    r"tests?|labs?|errors?|uncertaint\w*|accura\w*|precis\w*|track\w*|answers?|figures?|"
    r"outcomes?|set-?up|technique|method|archive|stoke'?s?'?|flow|laminar|inertia\w*|referenc\w*|"
    r"temperatures?|balls?|spheres?|diameters?|cylinders?|tubes?|liquids?|fluids?|walls?|"
    r"densit\w*|formula|equation|calibrat\w*|videos?|"
    r"literature|(?:hand|text)book|tabulated|outliers?|fall\w*|recordings?|repeats|law|"
    r"drag|scatter|spread|turbulen\w*|warnings?|sink\w*|sank|oils?|evaluation|average|mean|"
    r"(?:this|that) one|results?|viscous|speeds?|velocit\w*|eta|variation|discrepanc\w*|ladenburg",
    "结果|速[度率]|η|查表|标准值|实验|试验|数据|数值|误差|不确定度|精度|准确|斯托克斯|定律|层流|惯性|参考|理论|文献|"
    "测|球|结论|[湍紊]流|管|哪一?[组个]|每次|警告|温度|直径|量筒|液体|密度|公式|跟踪|追踪|下落|记录|哪一?次|[这那每几两三]次",
)
# Those whose results a user compares with their own.
PEERS = compile_terms(
    r"(?:lab )?partners?|classmates?|cohort|(?:other|my|our) groups?|(?:group|bench) \d+|the class",
    "同桌|同学|全班|(?:我们|别的|其他|隔壁|各)组",
)
DECIMAL_NUMBER = re.compile(r"\d\.\d")
# Each is a prefix of built-in liquid ids. The first pattern that matches a word wins.
LIQUIDS: dict[str, re.Pattern[str]] = {
    **{
        f"glycerol_{percent}": compile_terms(
            rf"{percent} ?% glycer\w*|glycer\w* {percent} ?%", rf"{percent} ?% ?的?甘油"
        )
        for percent in (100, 99, 95, 90, 85, 80)
    },
    **{
        f"silicone_{grade}": compile_terms(
            rf"{grade} ?cst(?: silicone?)?(?: oil)?|silicone?(?: oil)? {grade}(?: ?cst)?",
            rf"{grade} ?cst ?的?硅油",
        )
        for grade in (1000, 350)
    },
    "glycerol": compile_terms(r"glycer\w*", "甘油|丙三醇"),
    "castor_oil": compile_terms(r"castor(?: oil)?", "蓖麻油"),
    "silicone": compile_terms(r"silicone?(?: oil)?", "硅油"),
    "water": compile_terms(r"(?<!absorbed )water", "(?<!吸)水(?![平分])"),
}
OWN = compile_terms(r"my|mine", "我的")
FIRST_PERSON = compile_terms(r"i|my|mine|we|our|this run", "我|这次")
OTHERS = compile_terms(
    r"class\w*|others?|everyone\w*|group\w*|room|rest|students?|partners?", "班|同学|别人|其他|大家"
)
SINGLE_OWN_RUN = compile_terms(r"my (?:run|result|value|measurement)|mine", "我这次|我的这次")
ORIGIN = compile_terms(
    r"this(?! (?:morning|afternoon|evening|week|month))|its?|mine|that (?:one|run|result|drop)",
    "这(?![么些几两三样])|它(?!们)|那一?[次个]",
)
CONTAINER_WORDS = compile_terms(r"rooms?|tasks?|assignments?", "房间|任务")
