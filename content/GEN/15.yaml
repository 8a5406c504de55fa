title: Count the stars
story: God’s promise to Abraham
intro: God has promised Abram a great family, but the years go by and no baby comes. One night, Abram tells God what is on his heart.
talk: Abram told God his worry, and then he trusted him. What worry would you like to tell God tonight?

speeches: |
  1 Don’t be | god | comforting
  2 Lord GOD | abraham as Abram | sadly
  3 Behold, you | abraham as Abram | with a sigh
  4 This man | god | reassuring
  5 Look now | god | softly
  5 So your | god | promising
  7 I am | god
  8 Lord GOD | abraham as Abram | wondering
  9 Bring me | god
  13 Know for | god | slow and solemn
  18 I have given | god | promising

scenes:
  - from: 1
    title: I am your shield
    event: true
    alt: Abram sits sadly in his tent beside a cradle with no baby in it as a great shield of light shines before him.
    picture: |
      tent-interior night
      shield-of-light 68 y:44 focus
      abraham 20 sitting sad size:1.2
      cradle 52 y:96
  - from: 5
    title: Look toward the sky
    event: true
    alt: Abram stands outside his tent and gazes up at a night sky crowded with stars.
    picture: |
      void wide
      countless-stars focus
      tent 82 lit y:90 size:0.45
      abraham 34 pointing-up amazed size:1.35 y:94
      lamb 54 lying left y:95
  - from: 9
    title: A torch in the dark
    event: true
    alt: While Abram sleeps, a smoking furnace and a flaming torch float through the darkness between two rows of stones.
    picture: |
      wilderness night
      stone 42 middle
      stone 56 middle
      stone 70 middle
      stone 84 middle
      glow 66 y:84
      oven 54 flying y:58
      smoke 54 y:50 size:0.7
      torch 78 flying y:54 size:1.7 focus
      stone 58 y:92
      stone 72 y:92
      stone 86 y:92
      abraham 26 sleeping size:0.9 y:96

echoes: |
  1 I am your shield
  5 count the stars
  17 a flaming torch

questions: |
  100 | 5 | What did God bring Abram outside to count? | The stars | The sheep | The tents | The trees
  200 | 2-3 | What did Abram sadly tell God that he did not have? | Children | Camels | Silver | Friends
  300 | 1 | God told Abram, “Don’t be afraid. I am your” what? | Shield | Tower | Lamp | Rock
  400 | 17 | What passed between the pieces of Abram’s offering, along with a smoking furnace? | A flaming torch | A white dove | A rushing wind | A golden chariot
  500 | 2 | Who did Abram think would inherit his estate? | Eliezer of Damascus | Melchizedek of Salem | Mamre the Amorite | Ephron the Hittite

quotations: |
  5 Look now toward the sky ... count them

puzzleWords: |
  2 Eliezer | The man of Damascus who was to be Abram’s heir
