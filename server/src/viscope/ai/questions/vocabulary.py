"""Words that questions use, in English and Simplified Chinese. Input is in lower case."""

import re
from typing import Literal

Parameter = Literal[
    "temperature", "cylinderDiameter", "liquidHeight", "ballDensity", "ballDiameter", "liquid"
]
Quantity = Literal["reynolds", "speed", "viscosity"]


def compile_terms(english: str, chinese: str) -> re.Pattern[str]:
    """English alternatives match whole words; Chinese is written without spaces."""
    return re.compile(rf"\b(?:{english})(?![a-z])|{chinese}", re.ASCII)


REFERENCE = compile_terms(
    r"referenc\w*|tables?|tabulated|literature|(?:hand|text) ?books?|theor\w*|published|"
    r"data ?sheets?|nominal|simulat\w*|numerical|solver|cfd|manufacturer'?s?|"
    r"(?:accepted|true|known|real|standard|book|official|correct|actual|given|quoted|listed|stated)"
    r" (?:value|viscosity|figure|number)|(?:lab |work)sheet|handout|about right|reasonable|"
    r"plausible|realistic|ballpark|should the \w+ be|"
    r"(?:right|correct) (?:answer|result|number)|(?:percent\w*|%|relative) (?:error|difference)|"
    r"(?:google|wiki\w*|internet|online|books?|manual|label|bottle|teacher) (?:says?|said|gives?)|"
    r"expected|predict\w*|should (?:be|have been|get)|(?:supposed|meant) to|sim|benchmark|"
    r"look-?up|on the (?:bottle|label)",
    "参考值?|理论值?|标准值|文献|手册|查表|表值|表中|表里|公认|真值|真实值|模拟|仿真|数值解|预期|标称|课本|教材|"
    "[书网瓶]上|标签|老师[说给]|资料|正确答案|标准答案|(?:相对|百分)误差|"
    "实际[值黏粘]|讲义|正常吗|合理|对不对|对吗",
)
OFFSET = compile_terms(
    r"too (?:high|low|big|small|large)|(?:so|way|far) off|(?:over|under)estimat\w*",
    "太高|太低|太大|太小",
)
STOKES = compile_terms(
    r"stoke'?s?'?|laminar|creeping|turbulen\w*|assumptions?|regime|negligible|"
    r"(?:ignor|neglect)\w* (?:the )?walls?|wall effects? matter|flow (?:is )?smooth|"
    r"drag\b.*\blinear|linear drag|enough for the (?:formula|equation|law)|"
    r"(?:formula|equation|law|model|approximation)\b.*\b"
    r"(?:valid|hold|appl|work|ok|break|met|satisf|justif|right|true|fail)\w*|"
    r"inertia\w*|walls?\b.*\b(?:large|big|small|problem|important|signif\w*)|"
    r"(?:tube|cylinder) (?:\w+ )?(?:too (?:narrow|thin|small)|(?:wide|big) enough)|"
    r"(?:reynolds|(?<!')re)\b.*\b"
    r"(?:enough|too \w+|ok|okay|fine|acceptable|below|above|under|limit|problem|high|matter)|"
    r"(?:fall\w*|ball\w*) (?:\w+ )?(?:too (?:fast|big|large)|(?:slow|small)\w* enough)",
    "斯托克斯|层流|[湍紊]流|蠕动|假设|适用|成立|公式|惯性|"
    "(?:雷诺数|re).*(?:够|太|过|小于|大于|超|问题)|"
    "球.{0,4}太[大快]|壁.*(?:忽略|大不大|严重)",
)
ADVICE = compile_terms(
    r"next (?:time|run|drop|lab|lesson|attempt|experiment|trial)|improv\w*|advi[cs]e|tips?|"
    r"(?:should|could|would) (?:i|we|you) (?:use|try|choose|pick)|(?:be|been|made|done) better|"
    r"better way|get rid of|prevent|what (?:next|now)|next steps?|pointers|"
    r"(?:best|ideal|optimal) (?:ball|size|way|tube|cylinder|temperature)|would help|"
    r"how (?:do i|do we|can i|can we|to) (?:stop|get|make|keep)|"
    r"recommend\w*|suggest\w*|differently|fix|optimi[sz]e|"
    r"(?:get|do|make|obtain|achieve)\b.*\b"
    r"(?:better|closer|more (?:accura|precis|reliab|consist)\w*)|"
    r"(?:be|measure) more \w+|reduce|minimi[sz]e|cut|shrink|avoid|"
    r"(?:should|can|could|do|to|must)(?: i| we)? (?:change|adjust)|what should (?:i|we)|"
    r"how (?:can|could|do|should) (?:i|we) (?:lower|decrease|increase)|"
    r"sources? of (?:error|uncertaint\w*)|error (?:sources?|budget)|uncertainty budget|"
    r"(?:limits?|dominates?) (?:\w+ )?(?:accuracy|precision|uncertainty|error)",
    "下次|下一次|改进|改善|建议|优化|(?:提高|提升).*(?:精|准|可靠|质量)|"
    "(?:减小|减少|降低|消除|避免).*(?:误差|不确定度|差异|偏差|警告)|(?:怎么|怎样|如何|咋).*更|"
    "该[用选换]|该?[怎咋]么?[办改]|该怎么做|误差.*来[源自]|注意[什啥哪事]|接下来|下[回一]步?[该要做]|"
    "(?:怎么|怎样|如何|咋)[把让使]|做得更|哪里可以",
)
RELIABILITY = compile_terms(
    r"(?:un)?reliab\w*|(?:un|dis)?trust\w*|worst|best|outliers?|suspic\w*|suspect|dubious|"
    r"doubt\w*|questionable|dodg\w*|discard\w*|exclude|throw|reject|redo|re-?run|retake|"
    r"(?:i|we|to) repeat(?! it)|repeat(?:ed|ing)? (?:which|any)|(?:be|needs?) repeat\w*|"
    r"nois(?:y|ier|iest)|weakest|poorest|bad|faulty|anomal\w*|odd one|stands? out|quality|believe|"
    r"fishy|rubbish|junk|garbage|useless|iffy|wonky|legit\w*|keeper|should \w+ count|"
    r"shouldn'?t (?:i|we) use|most off|"
    r"poor(?:ly)?|badly|flaw\w*|sketchy|shaky|usable|"
    r"(?:can|could) (?:i|we) (?:use|keep|report|put)|"
    r"(?:is|are|was|were|looks?|seems?)\b.*\b(?:ok|okay|fine|alright|valid|accurate|precise)|"
    r"credible|dependable|confiden\w*|ignore|leave out|good|rely|"
    r"(?:least|most|less) (?:in)?(?:accurate|precise|certain|uncertain)|"
    r"(?:largest|biggest|highest|smallest|lowest) (?:error|uncertaint)\w*|"
    r"which\b.*\b(?:wrong|remove|delete|drop|leave|problem\w*)",
    "可靠|可信|靠谱|最差|最好|最不?准|异常|离群|剔除|舍弃|排除|重做|重测|可疑|有问题|相信|"
    "(?:误差|不确定度)最|不太对|准不准|准吗|能用吗|能不能用|[去删扔]掉|"
    "靠[得不]住|行不行|行吗|离谱|作废",
)
# Weaker than DIFFERENCE: "They don't agree. What went wrong?" is a comparison.
FAULT = compile_terms(
    r"wrong|mistakes?|(?:mess|screw)\w* up|problems?|issues?|warn\w*|flag\w*|fail\w*",
    "[做测弄搞出]错|失误|失败|警告|毛病",
)
BEST = compile_terms(
    r"best|most (?:reliable|trust\w*|accurate|precise|credible|dependable)|trust (?:the )?most|"
    r"(?:smallest|lowest) (?:error|uncertaint)\w*",
    "最可靠|最可信|最靠谱|最好|最准|(?:误差|不确定度)最小",
)
RANKING = compile_terms(r"which|least|most|worst|best|any|outliers?|rank", "哪|最|有没有")
EFFECT = compile_terms(
    r"affect\w*|effects?|influenc\w*|depend\w*|impact\w*|relat\w*|trends?|matters?|"
    r"link\w*|connect\w*|would (?:it|the)|makes? (?:a|any) difference|"
    r"correlat\w*|role|sensitiv\w*|proportional|function of|what if|happens?|if (?:i|we|the)|"
    r"(?:chang|var|scal|grow|ris|increas|decreas|go up|go down|drop|fall)\w* (?:with|as|when)|"
    r"do(?:es)? .+ (?:change|alter|do to|make|speed up|slow down|increase|decrease)|"
    r"doubl\w*|halv\w*|what does .+ do|per (?:degree|mm|kelvin)",
    "影响|关系|随|如果|假如|要是|越.+越|趋势|取决|作用|会怎|[加翻]倍|减半|[正反]比|每升?高?一?度|"
    "会[快慢变]",
)
COMPARATIVE = compile_terms(
    r"(?:warm|hott|cold|cool|bigg|larg|small|heavi|light|dens|wid|narrow|thick|thinn|deep|tall)er|"
    r"runnier|stickier|heat\w*|versus|vs|against",
    "升高|降低|增大|减小|加热|更[大小重轻热冷]",
)
DIFFERENCE = compile_terms(
    r"diff\w*|(?:dis)?agree\w*|var(?:y|ies|ied|ying|ia\w*)|(?:in)?consisten\w*|scatter\w*|"
    r"spread|same|(?:mis)?match\w*|compar\w*|gaps?|discrepan\w*|deviat\w*|diverg\w*|apart|"
    r"fluctuat\w*|jump\w*|all over the (?:place|map)|line up|identical|equal|similar|"
    r"reproduc\w*|repeat\w*|conflict\w*|contradict\w*|(?:each|every) time|drift\w*|"
    r"tally\w*|constant|(?:un)?stable|uneven|noise|chance",
    "不同|不一样|一样|相同|(?<!误)差|一致|对不上|区别|比较|对比|波动|分散|"
    "离散|不符|吻合|偏差|出入|不稳定|重复性|每次|忽[高快大]|时[高快大]时|一回事",
)
INEQUALITY = compile_terms(
    r"(?:high|low|fast|slow|great|bigg|small|larg)er|more|less|chang\w*|off|weird|odd|longer|shorter|"
    r"going on|worse|strange|unusual|so (?:high|low|fast|slow)|"
    r"(?:went|go\w*) (?:up|down)|versus|vs",
    "偏[高低大小离]|更[高低快慢]|比|变[了化]|奇怪|这么[高低快慢]|不对",
)
EXPLANATION_REQUEST = compile_terms(
    r"why|how come|explain\w*|caus\w*|reasons?|accounts? for", "为什么|为何|为啥|原因|解释|怎么回事"
)
LOOKUP = compile_terms(
    r"what(?:'?s| is| was| were| are| did)|how (?:much|fast|long|warm|hot|big)|show|tell me|"
    r"give me|list|summar\w*|details?|values?|numbers",
    "多少|多[大快]|看看|查看|显示|列出|总结|是什么|是啥",
)
PAST_TENSE = compile_terms(r"did\w*|was\w*|were|fell|got|gave|took|came|went", "这次|那次|刚才")
# Operating the app, which is outside the engine's scope even where a run is named.
APP_ACTION = compile_terms(
    r"export\w*|import|shar(?:e|ing)|upload|download|print|rename|password|"
    r"^(?:delete|remove|edit|sync)|"
    r"(?:log|sign) ?(?:in|out)|how (?:do i|can i|to) (?:delete|join|sync|edit)|"
    r"write (?:me|my|a|the)",
    "导出|导入|分享|上传|下载|打印|密码|登录|[怎如].{1,2}(?:删除|加入|同步)|帮我写",
)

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
        r"cylinders?|tubes?|walls?|containers?|vessel|wider|narrow\w*", "量筒|管|内径|容器|壁"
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
QUANTITIES: dict[Quantity, re.Pattern[str]] = {
    "reynolds": compile_terms(r"reynold'?s?|(?<!')re(?!-)", "雷诺数?"),
    "speed": compile_terms(
        r"speeds?|velocit\w*|fast\w*|slow\w*|quick\w*|fall(?:ing)? time", "速度|速率|快|慢"
    ),
    "viscosity": compile_terms(r"viscosit\w*|viscous|eta|results?", "[黏粘]度|[黏粘]滞系数|结果|η"),
}
LAB_WORDS = compile_terms(
    r"runs?|measur\w*|values?|numbers?|data|trials?|drops?|experiments?|readings?|attempts?|"
    r"tests?|labs?|errors?|uncertaint\w*|accura\w*|precis\w*|track\w*|answers?|figures?|"
    r"outcomes?|set-?up|technique|method|archive|stoke'?s?'?|flow|laminar|inertia\w*|referenc\w*|"
    r"temperatures?|balls?|spheres?|diameters?|cylinders?|tubes?|liquids?|fluids?|walls?|"
    r"densit\w*|formula|equation|calibrat\w*|videos?|"
    r"literature|(?:hand|text)book|tabulated|outliers?|fall\w*|recordings?|repeats|law|"
    r"drag|scatter|spread|turbulen\w*|warnings?|sink\w*|sank|oils?|evaluation|average|mean",
    "实验|试验|数据|数值|误差|不确定度|精度|准确|斯托克斯|定律|层流|惯性|参考|理论|文献|"
    "测|球|结论|[湍紊]流|管|哪一?[组个]|每次|警告|温度|直径|量筒|液体|密度|公式|跟踪|追踪|下落|记录|哪一?次|[这那每几两三]次",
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
ORIGIN = compile_terms(r"this|it|mine", "这|它")
CONTAINER_WORDS = compile_terms(r"rooms?|tasks?|assignments?", "房间|任务")
STOP_WORDS = compile_terms(
    r"a|about|all|also|am|an|and|another|are|aren'?t|as|at|be|been|between|both|but|by|came|can|"
    r"can'?t|come|could|did|didn'?t|do|does|doesn'?t|doing|don'?t|each|else|even|ever\w*|far|for|"
    r"from|gave|get\w*|giv\w*|go|going|got|had|has|have|help|here|how|i|i'm|if|in|is|isn'?t|it|"
    r"it'?s|its|just|keep|know|look\w*|lot|made|make\w*|me|much|no|not|now|of|on|ones?|or|our|"
    r"out|over|please|really|say\w*|seem\w*|should|show|so|some\w*|still|tell|than|that|the|"
    r"their|them|there|these|they|things?|this|those|three|times?|to|too|two|up|us|us(?:e|ed|ing)|"
    r"very|was|way|we|well|went|were|what|what'?s|when|where|will|with|would|you|your|notes?|"
    r"significan\w*|due|tr(?:y|ied)|next|real\w*|actual\w*|exact\w*|huge|wide\w*|among|across|"
    r"second|third|bars?|report|important|problems?|issues?|wonder\w*|understand|see|think|need|"
    r"want|mean\w*|behind|into|several|few|many|always|sometimes|again|thanks?|like\w*|"
    r"driv\w*|sources?|factors?|makes?|lead\w*|worr\w*|normal|observ\w*|seen|way|kind|"
    r"im|ive|cant|pls|plz|u|ur|hey|hi|um|lol|why'?s|then|twice|once|has\w*|have\w*|who\w*|"
    r"first|fourth|fifth|(?:sh|c|w)ouldn'?t|(?:was|were|wo)n'?t|his|her|lesson|session|"
    r"any\w*|valid|holds?|appl\w*|close|ok|okay|high|low|main\w*|quite|enough",
    "什么|怎么样?|怎样|如何|是否|是不是|可以|应该|需要|我们|它们|这些|那些|一下|请问|告诉|之间|"
    "这么|那么|备注|好多|一点|到底|一直|总是|[啥咋嘛呀哦他她大小高低]|[我你它的了吗呢吧啊是在和与跟有会能要该请给这那个次不很都也还就把得多做时为]",
)

KNOWN_TERMS = [
    *(REFERENCE, OFFSET, STOKES, ADVICE, RELIABILITY, BEST, RANKING, EFFECT, COMPARATIVE),
    *(DIFFERENCE, INEQUALITY, EXPLANATION_REQUEST, LAB_WORDS, OWN, OTHERS, CONTAINER_WORDS),
    *(FAULT, LOOKUP, PAST_TENSE),
    *PARAMETERS.values(),
    *QUANTITIES.values(),
    *LIQUIDS.values(),
    STOP_WORDS,
]
