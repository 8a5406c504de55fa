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
  - from: 9
    title: Fins and scales
    alt: Bright, scaly fish swim above a crab and an octopus under the sea.
  - from: 13
    title: Owls, storks and grasshoppers
    alt: An owl, a stork, an eagle and a bat gather at dusk as a big grasshopper hops by.
  - from: 24
    title: A lizard in the pot
    alt: A woman throws up her hands at a lizard on her clay pot, while a mouse runs past the oven.
  - from: 41
    title: Be holy, for I am holy
    alt: A family prays over its supper while a snake and a many-footed centipede creep away.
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
  400 | 45 | Ending the food laws, God said, “You shall therefore be holy, for I am” what? | Holy | Mighty | Near | Faithful
  500 | 33 | What must you do with an earthen vessel if a dead lizard falls into it, by the food laws? | Break it | Rinse it | Bury it | Sell it
quotations: |
  45 You shall therefore be holy ... I am holy
puzzleWords: |
  45 Egypt | God brought his people up out of this land
