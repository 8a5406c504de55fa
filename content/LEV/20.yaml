title: You shall be mine
story: A holy people
intro: God tells Israel how serious it is to harm a child or break a family. In the middle of these stern laws, he says why he cares so much.
talk: God set his people apart “that you should be mine.” How do you take care of something that is your very own?
speeches: |
  2-8 Moreover ... | god | sternly
  9-21 For everyone ... | god | gravely
  22-27 You shall therefore keep ... | god | earnestly
scenes:
  - from: 1
    title: Children are not for idols
    alt: A mother and father take their children away from a dark idol, toward the light.
    picture: |
      hills dawn
      idol 12 middle size:1.9 color:black
      cloud 14 dark y:22
      light 85
      woman 46 cradling peaceful holding:baby focus
      man 70 walking calm
      boy 89 running happy
  - from: 9
    title: Honor in the family
    alt: Under a wedding canopy, a bride and groom receive the blessing of an old father and mother.
    picture: |
      orchard afternoon
      canopy 32
      bride 20 happy focus
      man 42 left happy color:white
      elder 74 left speaking happy
      woman 91 old left joyful
  - from: 22
    title: Milk and honey
    alt: A great jug of milk and a dripping honeycomb stand in a green land, with bees and happy children.
    picture: |
      pasture morning
      milk 34 size:2.6
      honey 66 size:2.6 focus
      bee 62 y:36 count:5
      girl 9 dancing
      boy 91 left praising
      cow 30 back grazing
      beehive 80 back size:1.5
notes: |
  2-4 | violent | God forbids giving children to the idol Molech, and sets the heaviest punishment.
  5-6 | sexual | God turns away from those who are unfaithful to him by following Molech or wizards.
  9 | violent | Cursing a father or mother is a very grave sin.
  10-21 | sexual | God sets out the punishments for sins against marriage and the family.
  27 | violent | Nobody in Israel may be a medium or a wizard.
echoes: |
  7 be holy
  24 milk and honey
  26 you should be mine
questions: |
  100 | 24 | God promised Israel a land flowing with milk and what? | Honey | Juice | Butter | Water
  200 | 7 | God said, “Sanctify yourselves therefore, and be” what? | Holy | Brave | Quiet | Clever
  300 | 25 | Between which two kinds of animals was Israel to make a distinction? | Clean and unclean | Wild and tame | Large and small | Young and old
  400 | 26 | Why did God say that he had set Israel apart from the peoples? | That they should be his | That they should be rich | That they should be feared | That they should be many
  500 | 8 | After “You shall keep my statutes, and do them,” God said, “I am the LORD who” does what? | Sanctifies you | Heals you | Feeds you | Judges you
quotations: |
  26 have set you apart ... mine
puzzleWords: |
  1 Moses | God told him that Israel must be holy
