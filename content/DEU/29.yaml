title: Sandals that never wore out
story: Blessings and warnings
intro: Moses calls everyone together, from the chiefs to the smallest child. It is time for them to make God’s covenant their own.
talk: Moses says that some things are God’s secrets, and some he has shown to us. What is one thing you know about God, and one thing you would love to ask him?
speeches: |
  2-9 Your eyes have seen ... | moses | marveling
  10-21 All of you stand ... | moses | solemnly
  22-29 The generation to come ... | moses | gravely
scenes:
  - from: 1
    title: Forty years of walking
    alt: Moses shows the children a pair of sandals, still like new at the end of a long trail of footprints.
  - from: 10
    title: From woodcutter to water carrier
    alt: An elder, a woodcutter, a water carrier, a mother and little ones all stand together in God’s light.
  - from: 22
    title: Why has this happened?
    alt: A traveler with a camel and a child stare at a white, salty land where no grass grows.
echoes: |
  4 eyes to see
  11 your little ones
  29 The secret things
questions: |
  100 | 5 | What did not grow old on the Israelites’ feet in forty years? | Their sandals | Their socks | Their boots | Their slippers
  200 | 29 | To whom did Moses say that the secret things belong? | The LORD | The priests | The kings | The angels
  300 | 11 | Moses said that all stood in the covenant, from the one who cuts wood to the one who does what? | Draws water | Bakes bread | Herds goats | Weaves cloth
  400 | 1 | In which land did Moses make a covenant with Israel, besides the one at Horeb? | Moab | Edom | Midian | Goshen
  500 | 23 | Which two cities did Moses name as overthrown along with Sodom and Gomorrah? | Admah and Zeboiim | Zoar and Hebron | Heshbon and Edrei | Tyre and Sidon
puzzleWords: |
  1 Moab | The land where the covenant was renewed
  7 Heshbon | King Sihon’s city
