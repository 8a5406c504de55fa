# A child's definition of each hard word. A key lists the word and then its other forms.
abhor, abhorred, abhors: To hate something very much.
abomination, abominations, abominable: Something that is hateful and must be kept far away.
abundance, abundant, abundantly: More than enough.
acacia: A thorny desert tree with hard, strong wood.
adultery: Breaking the promise that a husband and wife make to each other.
adversary, adversaries: Someone who stands against you.
afflict, afflicted: To make life hard or painful. To afflict yourself or your soul is to fast.
affliction: Pain or great trouble.
agate: A precious stone with colored stripes.
alien, aliens: A person who comes from another country.
Almighty: A name for God, who can do all things.
alms: Money or food given to the poor.
aloes: Trees with sweet-smelling wood.
altar, altars: A special table, often of stones, where gifts are offered to God or to a false god.
ambassadors: Messengers who speak for their country.
ambush, ambushers: Soldiers hiding so that they can attack by surprise.
Amen: A word that means “Yes, let it be so.”
amethyst: A purple precious stone.
ancestors: The people in your family who lived long before you.
anguish: Very great pain or sadness.
anoint, anointed, anointing: To put oil on someone or something, often to set it apart for God.
ark: A big box that keeps something safe. Noah’s was a boat; Israel’s was a golden chest.
aroma: A smell.
ascend, ascended, ascending: To go up.
ascent: A road that climbs a hill.
asps: Poisonous snakes.
assembly: A big meeting of people.
astray: Off the right path.
atonement, atoning: Making things right with God after a wrong, or making someone or something ready for worship.
avenge, avenged, avenger: To strike back for someone who was harmed. The one who strikes back is the avenger.
awl: A small, pointed tool for making holes.
balm: A sweet-smelling medicine made from a plant.
barley: A grain, like wheat, that is made into bread.
barren: Not able to have children.
battlements: The top of a city wall, with gaps to look through.
bdellium: Sweet-smelling, pale yellow drops of dried tree sap.
beka: A small weight, half of a shekel.
behold: Look! Pay attention!
bereaved, bereave: Left sad because someone you love has died.
beryl: A sea-green precious stone.
besiege, besieged: To surround a city so that nobody can go in or out.
betroth: To promise to marry.
bewail, bewailing: To cry loudly about something.
bile: A bitter green juice from inside an animal, once used as medicine.
birthright: The oldest son’s right to lead the family and get the biggest share.
blameless: Having done nothing wrong.
blaspheme, blasphemed, blasphemes: To say insulting things about God.
blight: A sickness that makes plants dry up.
bondage: Being a slave.
booths: Little shelters made of branches.
bough, boughs: A big branch.
bramble: A prickly bush.
breastplate: A jeweled cloth that the high priest wore on his chest.
briers: Plants with thorns.
bronze: A hard, reddish-brown metal.
brooches: Pretty pins worn on clothes.
bulwarks: Strong walls built for a battle.
calamity: A terrible trouble.
capitals: The decorated tops of pillars.
captive, captives: Someone who has been caught and taken away.
captivity: Being held far from home by enemies.
caravan: Traders traveling together with their animals.
carbuncle: A deep red precious stone.
carcass, carcasses: The body of a dead animal.
cassia: A spice that smells like cinnamon.
cedar, cedars: A tall evergreen tree with sweet-smelling wood.
censer, censers: A pan for burning incense.
census: A count of all the people.
chamber, chambers: A room.
chamois: A wild mountain animal like a goat.
chariot, chariots: A fast cart with two wheels, pulled by horses.
chastise, chasten, chastisement: To correct someone who has done wrong.
cherub: A mighty angel with wings.
cherubim: Mighty angels with wings, who guard holy places.
chrysolite: A yellow-green precious stone.
circumcise, circumcised, circumcising, circumcision: To give a boy’s body the mark of Abraham’s people. To circumcise a heart is to open it to God.
cistern, cisterns: A deep hole for storing rainwater.
clan: A big group of related families.
clasps: Hooks that hold two things together.
cloven: Split in two.
collateral: A thing held until a loan is repaid, or a person who takes the blame if a promise is broken.
commandment, commandments: A rule that must be obeyed.
compassion: Caring about someone who is hurting.
conceive, conceived: To have a baby begin growing inside its mother.
concubine, concubines: A wife who had fewer rights than a full wife.
congealed: Turned thick and firm, like jelly.
congregation: All of God’s people gathered together.
consecrate, consecrated, consecration: To set apart for God.
contempt: Treating someone as if they were worth nothing.
contend, contended: To argue or fight.
convocation, convocations: A special meeting to worship God.
coriander: A plant with small, round seeds.
cormorant: A black bird that dives for fish.
covenant: A very serious promise that ties two sides together. Also the stone tablets of God’s covenant.
covet, coveted: To want for yourself what belongs to someone else.
creditor: Someone who has lent money.
cubit, cubits: The length from a grown-up’s elbow to fingertip, about 18 inches.
cud: Food that a cow or sheep brings back up to chew again.
cupbearer: The trusted servant who served the king’s drink.
decree: An order that must be obeyed.
defect: Something wrong, such as a wound or a sickness.
defile, defiled, defiles: To spoil something or make it unclean.
descendants: Someone’s children, grandchildren and all who come after.
desolate, desolation: Empty, with nobody living there.
despise, despised: To think that something is worth nothing.
detestable, detest: Horrible, and to be kept away from.
diligently, diligent: Carefully, and without giving up.
dismayed: Frightened and ready to give up.
dispossess, dispossessed: To take over the land where someone else lives.
divination, diviners: Trying to learn secrets by magic.
dominion: Being in charge of something.
dowry: A wedding payment or gift.
drachma: A silver coin, about one day’s pay.
dung: Animal droppings.
dungeon: A dark prison.
elders: The older people who lead a town or tribe.
eloquent: Good at speaking.
embalm, embalmed: To care for a dead body with spices so that it lasts.
embroiderer, embroidered: Someone who sews patterns with colored thread.
encamp, encamped, encampments: To set up tents.
engrave, engraved, engraver, engravings: To cut words or pictures into stone or metal. An engraved image is a carved idol.
entrails, innards: The inside parts of an animal.
entreat, entreated: To beg.
ephah: A big basketful, used for measuring grain.
ephod: A special apron that a priest wore. Some people made one and treated it like an idol.
ewe, ewes: A female sheep.
exalt, exalted, exalts: To lift high or praise highly.
expanse: The wide, open space of the sky.
famine: A long time when there is not enough food.
famished: Very, very hungry.
fetters: Chains for a prisoner.
fillets, filleted: Metal bands around a post.
first fruits: The first part of the harvest, given to God to say thank you.
firstborn: The oldest child, or an animal’s first baby.
flax: The plant that linen cloth is made from.
fleece: A sheep’s woolly coat.
flint, flinty: A very hard stone that can be made sharp.
ford, fords: A shallow place for crossing a river.
foreigner, foreigners: A person from another country.
forsake, forsaken: To turn away from someone or something, or to leave someone all alone.
fortified: Protected by strong walls.
frankincense: Dried tree sap that smells sweet when it burns.
frontlets: Reminders worn on the forehead.
fugitive, fugitives: Someone who is running away.
galbanum: A strong-smelling plant gum used in incense.
garment, garments: A piece of clothing.
gazelle: A small, fast animal like a deer.
generation, generations: All the people born at about the same time. Children, parents and grandparents are three generations.
Gentiles: The people of nations other than Israel.
gerahs: Tiny weights. Twenty made one shekel.
glean, gleaned, gleaning, gleanings: To pick up what the harvesters leave behind.
glutton: Someone who always eats too much.
goad: A pointed stick for steering oxen.
gopher: A kind of wood. Nobody today knows which tree it came from.
gores, gored, goring: Hurts someone with its horns.
gracious, graciously: Kind, even to those who have not earned it.
grieve, grieved, grieves: To be very sad, or to make someone very sad.
grievous: Very bad, or very hard to bear.
habitation, habitations: A place to live.
hallowed: Made holy.
heifer: A young cow.
heir: The person who gets what someone owned after that person dies.
hin: A jugful, about one gallon.
homer, homers: A big measure, about as much as a donkey can carry.
hoopoe: A bird with a crown of feathers.
hyrax: A small, furry animal that lives among rocks.
hyssop: A bushy plant used like a brush for sprinkling.
ibex: A wild goat with long, curved horns.
idol, idols: A statue that people worship instead of God.
incense: Spices burned to make sweet-smelling smoke.
indignation: Anger at something wrong.
inherit, inherited: To receive something that is handed down in a family.
inheritance, inheritances: Land or belongings handed down in a family, or anything treasured as one’s very own.
iniquity, iniquities: Doing wrong.
integrity: Being honest all the way through.
jacinth: An orange-red precious stone.
jasper: A red, green or brown precious stone.
javelin: A light spear.
jubilee: Every fiftieth year, when servants went free and land was given back.
katydid: A green insect like a grasshopper.
kid: A young goat.
kindle, kindled: To set a fire burning, or to stir up anger.
kindred: Relatives.
kinsman, kinsmen, kinswoman: A relative, whose duty was to help the family in trouble.
knead, kneading: To press and fold dough.
lamentation, lamented: Loud, sad crying.
lattice: A window screen of crisscrossed wood.
leavened: Made with yeast, so that it rises.
lentil: A small, flat bean.
leprosy, leper, leprous: A sickness of the skin. The word was also used for mold on cloth or walls.
linen: Cool, smooth cloth made from the flax plant.
lintel: The beam across the top of a door.
livestock: Farm animals.
locust, locusts: A big grasshopper that flies in swarms and eats crops.
lodge, lodged, lodging: To stay for the night.
lots: Marked stones or sticks, drawn to make a choice.
mandrakes: Plants that people thought would help them have a baby.
manna: The bread that God sent from heaven in the desert.
mantle: A cloak.
memorial: Something that helps people remember.
mercy seat: The golden lid of the ark of the covenant.
midwife, midwives: A woman who helps when a baby is born.
mildew: Mold that grows on damp things.
millstone: A heavy, round stone for grinding grain.
molten: Made from melted metal.
morsel: A little piece of food.
mortar, mortars: Mud or paste that holds bricks or stones together, or a bowl for crushing food.
mourn, mourned, mourning: To show sadness, most often because someone has died.
multitude: A very great number.
murmur, murmured, murmurings: To grumble.
muzzle: To cover an animal’s mouth so that it cannot eat.
myrrh: Sweet-smelling tree sap used in perfume.
Nazirite: Someone set apart for God, who drank no wine and did not cut their hair.
oath: A very serious promise.
obstinate: Stubborn.
offspring: Children, and their children after them.
omer, omers: A bowlful, about two quarts.
onycha: A spice for incense, perhaps made from seashells.
onyx: A precious stone with dark and light bands.
oppress, oppressed, oppression: To treat weaker people cruelly.
ordinance, ordinances: A rule.
osprey: A large bird that catches fish.
overlay, overlaid: To cover with a thin layer.
papyrus: A tall reed that grows by the Nile.
parable: A wise saying or poem. Balaam’s parables were messages from God.
parched: Roasted until dry.
partiality: Unfairly favoring one side.
Passover: The feast that remembers the night when God freed Israel from Egypt. Also the lamb eaten at it.
Pentecost: A harvest feast, fifty days after Passover.
perchance: Maybe.
perish, perished: To die or be destroyed.
perpetual: Going on forever.
pestilence: A bad sickness that spreads.
Pharaoh: The king of Egypt.
physicians: Doctors.
pilgrimage: A long journey. Jacob used the word for his whole life.
pillar, pillars: A tall post or standing stone, or something of that shape.
plague, plagues: A great trouble or sickness. Also a patch of disease on skin, or of mold on cloth or a wall.
pledge, pledged: A promise, or something handed over to show that a promise will be kept.
plunder, plundered: Things taken from an enemy. To plunder people is to take their things.
pomegranate, pomegranates: A round, red fruit full of juicy seeds.
prevail, prevailed: To win, or be the stronger.
proclaim, proclaimed, proclamation: To announce out loud.
profane, profaned, profanes: To treat something holy as if it were ordinary.
prophet, prophets, prophetess: Someone who brings messages from God. A false prophet only claims to.
prophesied, prophesying, prophecy: Spoke a message from God.
prosper, prospered, prosperous, prosperity: To have things go well.
provoke, provoked: To make someone angry.
pursue, pursued, pursuing, pursuers: To chase.
quail, quails: A small, plump bird.
quiver: A case for arrows.
ransom: The price paid to set someone free.
rebuke, rebuked: To tell someone firmly that they are wrong.
recompense: Being paid back for what you did.
redeem, redeemed, redeems, redemption: To buy back, or set free.
refuge: A safe place.
reign, reigned: To rule as king.
remnant: The part that is left.
reap, reapers: To cut and gather ripe grain.
reproach, reproached, reproaches: Blame or shame.
restitution: Paying back what was taken or broken.
righteous, righteousness: Doing what is right in God’s eyes.
Sabbath, Sabbaths: A holy time of rest, above all the seventh day of the week.
sackcloth: Rough cloth that people wore when they were very sad.
sacrifice, sacrifices, sacrificed: A gift offered in worship.
salvation: Being rescued.
sanctify, sanctified, sanctifies: To make holy, or to honor as holy.
sanctuary, sanctuaries: A holy place for worship.
sapphire, sapphires: A deep blue precious stone.
savory: Tasty.
scapegoat: The goat that carried the people’s sins away into the desert.
scarlet: Bright red.
scepter: The rod that a king holds.
scourge, scourged, scourges: To whip or punish.
seahs: Measures of flour. Three were enough for a feast.
sheaf, sheaves: A bundle of cut grain.
shekel, shekels: A small weight, about as heavy as two quarters. Shekels of silver were used as money.
Sheol: The place of the dead.
sickle: A curved knife for cutting grain.
siege: When an army surrounds a city.
signet: A ring or stamp that pressed its owner’s mark into clay.
sinew: A tough cord that joins muscle to bone.
snare: A trap.
socket, sockets: A hollow that something else fits into.
solemn, solemnly: Very serious.
sow, sown, sowed: To plant seeds.
span: The width of a spread-out hand, about nine inches.
statute, statutes: A law.
steward: A servant in charge of a whole household.
subdue, subdued: To bring under control.
sulfur: A yellow rock that burns and smells bad.
tabernacle: The holy tent where God lived among his people.
talent, talents: A very heavy weight of gold, silver or bronze, about 75 pounds.
tamarisk: A feathery tree that gives shade in the desert.
taskmasters: Bosses who force slaves to work.
tenons: Wooden pegs that fit into holes.
teraphim: Small idols kept in a house.
testimony, testimonies: What a witness says. Also a name for God’s laws, above all those on the stone tablets.
threshing floor: A flat place where grain is beaten out of its stalks.
threshold: The bottom of a doorway.
tithe, tithes: One part out of ten, given to God.
transgress, transgressed, transgressions: To break a law.
trespass, trespassed: A wrong done to God or a neighbor.
tribute: A payment made to a ruler.
trough, troughs: A long, open box for water or dough.
tunic, tunics: A long shirt.
turban: A long cloth wound around the head.
turtledove, turtledoves: A small, gentle dove.
unclean, uncleanness: Not fit for worship, or for eating, under Israel’s law. It does not usually mean dirty.
unleavened: Made without yeast, so that it stays flat.
unwittingly: Without meaning to.
valor, valiant: Great courage.
vengeance: Paying someone back for a wrong.
venison: Meat from a wild animal such as a deer.
vessel, vessels: A pot, bowl or jar. The holy tent’s tools were called vessels too.
vineyard, vineyards: A field where grapes grow.
vow, vows, vowed: A serious promise made to God.
wafer, wafers: A very thin, flat bread.
wages: Pay for work.
warp: The threads that run up and down in cloth.
weaned: Old enough to stop drinking mother’s milk.
widow, widows: A woman whose husband has died.
wilderness: Wild, dry land where few people live.
winnowing: Tossing grain in the air so that the wind blows the husks away.
womb: The place inside a mother where a baby grows.
woof: The threads that run across in cloth.
wrath: Great anger.
yoke: A wooden bar laid on the neck for pulling a load.
