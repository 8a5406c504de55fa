- id: stalks-of-flax
  name: The stalks of flax
  verse: '2:6'
  words: stalks of flax
  note: Flax is a plant with sky-blue flowers, and its stalks are dried to make linen. On Rahab’s roof they also made a fine hiding place.
- id: scarlet-cord
  name: Rahab’s scarlet cord
  verse: '2:18'
  words: scarlet thread
  note: Everyone in the house with the red cord was kept safe. Early Christians saw in it a sign of the saving blood of Christ.
- id: jordan-stones
  name: The twelve stones from the Jordan
  verse: '4:20'
  words: twelve stones
  note: These stones came from the very bottom of the river. They were set up so that children would ask about them, and parents would tell the story.
- id: parched-grain
  name: The first meal in Canaan
  verse: '5:11'
  words: parched grain
  note: Parched grain is roasted until it is crunchy, a little like popcorn. After forty years of manna, the people were tasting the harvest of the promised land.
- id: rams-horns
  name: The rams’ horns of Jericho
  verse: '6:4'
  words: rams’ horns
  note: Seven priests carried seven horns for seven days. The Letter to the Hebrews says that it was by faith that Jericho’s walls fell down.
- id: patched-wineskin
  name: The patched wineskin
  verse: '9:4'
  words: wine skins
  note: Travelers carried their drink in leather bags. The Gibeonites brought their oldest ones to look as if they had come from far away, but they lived just over the hills.
- id: achsahs-springs
  name: Achsah’s springs
  verse: '15:19'
  words: springs of water
  note: Achsah’s land was dry, so she asked her father for water. He gave her the upper springs and the lower ones too, as a good father loves to do.
- id: iron-chariot
  name: The iron chariot
  verse: '17:16'
  words: chariots of iron
  note: Chariots were the fastest, most frightening things on any plain. Joshua told Joseph’s family that even these would not keep them from their home.
- id: book-of-seven-portions
  name: The surveyors’ book
  verse: '18:9'
  words: book
  note: Three men from each tribe walked through the land and wrote down its towns. Their book made sure that the last seven tribes each got a home.
- id: altar-of-witness
  name: The altar called Witness
  verse: '22:34'
  words: altar
  note: This altar nearly started a war, until the tribes stopped to ask why it was built. It was there to say that both sides of the river belonged to the same God.
- id: stone-under-the-oak
  name: The stone under the oak
  verse: '24:26'
  words: great stone
  note: Joshua promised that he and his household would serve the Lord, and the people promised too. The stone stayed there to remind them.
