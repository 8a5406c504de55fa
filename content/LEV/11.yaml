title: Hooves, fins, wings and hoppers
story: Clean and unclean
intro: God teaches Israel which creatures may be food. “Unclean” does not mean that an animal is bad, for God made them all. Listen for how many you know!
talk: Even at dinner, the Israelites remembered that they belonged to God. How does our family remember God when we eat, or when we fast?
speeches: |
  2-8 Speak to the children ... | god | teaching patiently
  9-12 These you may eat ... | god | clearly
  13-23 You shall detest ... | god | naming each one
  24-40 By these you ... | god | carefully
  41-47 Every creeping thing ... | god | with majesty
scenes:
  - from: 1
    title: Look at their feet
    alt: A camel, a pig and a hare line up while a child bends to look at their feet.
    picture: |
      oasis morning
      camel 68 left size:1.05 focus
      pig 44 y:99 left size:0.9
      rabbit 86 y:99 left
      girl 14 gleaning amazed
      cow 22 back
  - from: 9
    title: Fins and scales
    alt: Bright, scaly fish swim above a crab and an octopus under the sea.
    picture: |
      underwater
      fish 36 y:34 size:2.8 color:orange focus
      fish 76 y:20 count:5
      fish 72 y:47 left size:1.7 color:gold
      crab 26 size:1.2
      octopus 72 size:1.15
  - from: 13
    title: Owls, storks and grasshoppers
    alt: An owl, a stork, an eagle and a bat gather at dusk as a big grasshopper hops by.
    picture: |
      oasis sunset
      rock 18 size:1.2
      owl on:rock size:1.7 focus
      stork 80 left size:1.5
      eagle 28 y:20
      bat 72 y:22
      locust 50 size:1.9
  - from: 24
    title: A lizard in the pot
    alt: A woman throws up her hands at a lizard on top of her clay pot, while another runs past the oven.
    picture: |
      house-interior morning close
      jar 58 size:1.9
      lizard 60 flying y:55 left size:1.5 focus
      woman 22 shrugging afraid
      oven 86 middle
      lizard 82 y:98 color:orange left
  - from: 41
    title: Be holy, for I am holy
    alt: A family prays over its supper while a snake and a many-footed centipede creep away.
    picture: |
      camp sunset
      light 50
      table 50 middle
      bread on:table
      man 26 middle praying
      woman 74 middle left praying
      girl 88 middle left praying
      snake 22 left y:98
      centipede 70 y:97 size:1.5 focus
echoes: |
  3 chews the cud
  9 fins and scales
  17 the little owl
  30 the gecko
  44 be holy
questions: |
  100 | 9 | What must a water creature have for the Israelites to eat it? | Fins and scales | Claws and a shell | Teeth and a tail | Spots and stripes
  200 | 22 | Which hopping creature were the Israelites allowed to eat? | The grasshopper | The frog | The hare | The flea
  300 | 7 | Which animal was unclean because it has a split hoof but does not chew the cud? | The pig | The camel | The goat | The horse
  400 | 19 | Which flying creature comes last in the list of those that Israel must not eat? | The bat | The stork | The raven | The eagle
  500 | 33 | What must you do with an earthen vessel if a dead lizard falls into it, by the food laws? | Break it | Rinse it | Bury it | Sell it
quotations: |
  45 You shall therefore be holy ... I am holy
puzzleWords: |
  45 Egypt | God brought his people up out of this land
